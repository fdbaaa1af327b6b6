import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Spot } from '@/lib/database/types';
import { useTripJournal } from '@/lib/journal/hooks';
import { Badge } from '@/shared/components/Badge';
import { Banner } from '@/shared/components/Banner';
import { ErrorState } from '@/shared/components/ErrorState';
import { Photo } from '@/shared/components/Photo';
import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { radius, spacing } from '@/shared/constants/theme';
import { formatPlace } from '@/shared/utils/placeFormat';

const COLUMN_COUNT = 3;
const SKELETON_TILE_COUNT = 9;
const TILE_GAP = spacing.sm;

const texts = strings.postcards.picker;

function useTileSize(): number {
  const gridWidth = useWindowDimensions().width - 2 * spacing.screen;
  return Math.floor((gridWidth - (COLUMN_COUNT - 1) * TILE_GAP) / COLUMN_COUNT);
}

export function SpotGridSkeleton(): ReactNode {
  const tileSize = useTileSize();
  return (
    <SkeletonGroup style={[styles.gaps, styles.skeleton]}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <Skeleton key={index} width={tileSize} height={tileSize} />
      ))}
    </SkeletonGroup>
  );
}

interface SpotGridProps {
  tripId: string;
  onSelect: (spot: Spot) => void;
}

export function SpotGrid({ tripId, onSelect }: SpotGridProps): ReactNode {
  const { data: journal, error, refetch } = useTripJournal(tripId);
  const tileSize = useTileSize();
  const insets = useSafeAreaInsets();
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!journal) return <SpotGridSkeleton />;

  const spots = journal.days.flatMap((day) => day.spots);
  const hasUnsyncedSpots = spots.some((spot) => spot.isUnsynced);
  return (
    <>
      {hasUnsyncedSpots && <Banner icon={CloudOff} message={texts.unsyncedNote} />}
      <FlatList
        data={spots}
        numColumns={COLUMN_COUNT}
        windowSize={5}
        showsVerticalScrollIndicator={false}
        columnWrapperStyle={styles.gaps}
        contentContainerStyle={[styles.gaps, { paddingBottom: insets.bottom + spacing.lg }]}
        renderItem={({ item: spot, index }) => (
          <View>
            <Touchable
              aria-label={texts.photoLabel(index + 1, formatPlace(spot))}
              disabled={spot.isUnsynced}
              onPress={() => onSelect(spot)}
            >
              <Photo
                photo={spot}
                size="small"
                style={[styles.photo, { width: tileSize, height: tileSize }]}
              />
            </Touchable>
            {spot.isUnsynced && (
              <View style={styles.badge}>
                <Badge label={texts.unsynced} background="surface" />
              </View>
            )}
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  gaps: { gap: TILE_GAP },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  photo: { borderRadius: radius.control },
  badge: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
});
