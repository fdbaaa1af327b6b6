import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUser } from '@/lib/session/hooks';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { sizes, spacing } from '@/shared/constants/theme';
import { showActionToast } from '@/shared/utils/actionToast';
import { formatNumber } from '@/shared/utils/numberFormat';

import { useToggleSave } from '../hooks/useToggleSave';
import type { TripListing } from '../types';
import { formatRoute } from '../utils/routeFormat';
import { COLLAGE_HEIGHT, PhotoCollage } from './PhotoCollage';

const texts = strings.explore.saving;

function showUndoToast(onUndo: () => void): void {
  showActionToast({
    icon: Bookmark,
    message: texts.removed,
    action: { label: texts.undo, onPress: onUndo },
  });
}

interface ListingCardProps {
  trip: TripListing;
}

function SaveToggle({ trip }: ListingCardProps): ReactNode {
  const toggleSave = useToggleSave(trip.shareSlug);
  const { isSaved, saveCount, title } = trip;
  const color = isSaved ? 'accent' : 'textSecondary';

  function handlePress(): void {
    toggleSave(trip);
    // The card leaves Saved, and with it the only way back to an unlisted trip.
    if (isSaved) showUndoToast(() => toggleSave({ isSaved: false, saveCount: saveCount - 1 }));
  }

  return (
    <Touchable
      aria-label={isSaved ? texts.unsaveTrip(title) : texts.saveTrip(title)}
      aria-valuetext={texts.count(saveCount)}
      onPress={handlePress}
      style={styles.saveToggle}
    >
      <Icon icon={Bookmark} color={color} isFilled={isSaved} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.2}>
        {formatNumber(saveCount)}
      </Text>
    </Touchable>
  );
}

export function ListingCard({ trip }: ListingCardProps): ReactNode {
  const isOwnTrip = useUser().id === trip.author.id;
  const facts = [
    trip.dayCount > 0 && strings.journal.dayCount(trip.dayCount),
    strings.journal.spotCount(trip.spotCount),
    strings.explore.byAuthor(trip.author.displayName),
  ];
  return (
    <Card style={styles.card}>
      <Touchable role="link" onPress={() => router.push(`/t/${trip.shareSlug}`)}>
        <PhotoCollage photos={trip.photos} />
        <View style={styles.texts}>
          <Text variant="title" numberOfLines={2} style={styles.title}>
            {trip.title}
          </Text>
          {trip.places.length > 0 && (
            <Text numberOfLines={2} style={styles.route}>
              {formatRoute(trip.places)}
            </Text>
          )}
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Touchable>
      {/* Screen readers cannot reach a control that is nested in another. */}
      {!isOwnTrip && <SaveToggle trip={trip} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.screen },
  texts: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  title: { paddingRight: 60 },
  route: { fontSize: 14, lineHeight: 20 },
  saveToggle: {
    position: 'absolute',
    top: COLLAGE_HEIGHT,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: sizes.button,
    paddingHorizontal: spacing.lg,
  },
});
