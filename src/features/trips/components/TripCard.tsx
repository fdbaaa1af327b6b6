import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TripSyncBadge } from '@/features/sync';
import type { Trip } from '@/lib/database/types';
import { useTripJournal } from '@/lib/journal/hooks';
import type { TripJournal } from '@/lib/journal/types';
import { PhotoScrim } from '@/shared/components/PhotoScrim';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { TripCover } from '@/shared/components/TripCover';
import { strings } from '@/shared/constants/strings';
import { radius, spacing } from '@/shared/constants/theme';
import { formatDateRange } from '@/shared/utils/dateFormat';

export const CARD_HEIGHT = 200;
export const FEATURED_CARD_HEIGHT = 280;

function formatSubtitle({ startDate, endDate, figures }: TripJournal): string {
  const spotCount = strings.journal.spotCount(figures.spotCount);
  return startDate && endDate ? `${formatDateRange(startDate, endDate)} · ${spotCount}` : spotCount;
}

interface TripCardProps {
  trip: Trip;
  isFeatured: boolean;
}

export function TripCard({ trip, isFeatured }: TripCardProps): ReactNode {
  const { data: journal } = useTripJournal(trip.id);
  return (
    <Touchable
      onPress={() => router.push(`/trips/${trip.id}`)}
      style={[styles.card, { minHeight: isFeatured ? FEATURED_CARD_HEIGHT : CARD_HEIGHT }]}
    >
      {journal && <TripCover photo={journal.coverSpot} />}
      <PhotoScrim>
        <Text variant="headline" color="onPhoto" numberOfLines={2}>
          {trip.title}
        </Text>
        <Text variant="caption" color="onPhoto">
          {journal ? formatSubtitle(journal) : strings.common.loading}
        </Text>
      </PhotoScrim>
      <View style={styles.badge}>{journal && <TripSyncBadge journal={journal} />}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'flex-end',
    marginHorizontal: spacing.screen,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  badge: { position: 'absolute', top: spacing.md, right: spacing.md },
});
