import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Day, JournalSpot } from '@/lib/journal/types';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { palettes, spacing } from '@/shared/constants/theme';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { goBack } from '@/shared/utils/navigation';
import { formatPlace } from '@/shared/utils/placeFormat';

import { useGallerySize } from '../hooks/useGallerySize';
import { GalleryControls } from './GalleryControls';
import { MissingSpot } from './MissingSpot';
import { SpotDetails } from './SpotDetails';
import { SpotGallery } from './SpotGallery';
import { ViewerHeader } from './ViewerHeader';

interface SpotViewerProps<DaySpot extends JournalSpot> {
  days: Day<DaySpot>[];
  timeZone: string;
  initialSpotId: string;
  /** Floating IconButtons at the top right. */
  renderActions?: (spot: DaySpot) => ReactNode;
  /** Badges beside the day. */
  renderBadges?: (spot: DaySpot) => ReactNode;
  /** Replaces the read-only description, time and coordinates. */
  renderDetails?: (spot: DaySpot) => ReactNode;
  renderFooter?: (spot: DaySpot) => ReactNode;
  onClose?: () => void;
}

/** A whole screen that shows a trip's spots one at a time. Without slots it is read-only. */
export function SpotViewer<DaySpot extends JournalSpot>({
  days,
  timeZone,
  initialSpotId,
  renderActions,
  renderBadges,
  renderDetails,
  renderFooter,
  onClose = goBack,
}: SpotViewerProps<DaySpot>): ReactNode {
  // The id is the state, not the index: an edit of the time can move the spot within the trip.
  const [spotId, setSpotId] = useState(initialSpotId);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const gallerySize = useGallerySize(isFullScreen);
  const insets = useSafeAreaInsets();
  const toggleFullScreen = (): void => setIsFullScreen((wasFullScreen) => !wasFullScreen);
  const onBack = isFullScreen ? toggleFullScreen : onClose;
  useBackButton(toggleFullScreen, isFullScreen);

  const spots = days.flatMap((day) => day.spots);
  const spot = spots.find(({ id }) => id === spotId);
  const day = spot && days.find((candidate) => candidate.spots.includes(spot));
  if (!spot || !day) return <MissingSpot onClose={onClose} />;

  const selectIndex = (index: number): void => setSpotId(spots[index]?.id ?? spotId);

  return (
    <Screen isFullBleed footer={!isFullScreen && renderFooter?.(spot)}>
      <View style={[styles.gallery, { height: gallerySize.height }]}>
        <SpotGallery
          spots={spots}
          currentSpot={spot}
          size={gallerySize}
          contentFit={isFullScreen ? 'contain' : 'cover'}
          onIndexChange={selectIndex}
          onTap={toggleFullScreen}
        />
        <ViewerHeader onBack={onBack}>{!isFullScreen && renderActions?.(spot)}</ViewerHeader>
        <GalleryControls
          index={spots.indexOf(spot)}
          spotCount={spots.length}
          isFullScreen={isFullScreen}
          onIndexChange={selectIndex}
          onToggleFullScreen={toggleFullScreen}
        />
      </View>
      {!isFullScreen && (
        <ScrollView
          key={spot.id}
          contentContainerStyle={[
            styles.details,
            !renderFooter && { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <View>
            <View style={styles.dayRow}>
              <Text variant="caption" color="textSecondary" style={styles.day}>
                {strings.journal.day(day.dayIndex)}
              </Text>
              {renderBadges?.(spot)}
            </View>
            <Text role="heading" variant="headline">
              {formatPlace(spot)}
            </Text>
          </View>
          {renderDetails ? renderDetails(spot) : <SpotDetails spot={spot} timeZone={timeZone} />}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  gallery: { backgroundColor: palettes.dark.background },
  details: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.lg },
  dayRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: spacing.xl },
  day: { flex: 1 },
});
