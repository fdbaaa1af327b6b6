import Scan from 'lucide-react-native/icons/scan';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasPosition } from '@/lib/geometry';
import { getTripFigures } from '@/lib/journal/figures';
import type { Day, JournalSpot, TripFigures } from '@/lib/journal/types';
import { IconButton } from '@/shared/components/IconButton';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

import { useReplay } from '../hooks/useReplay';
import { useRouteCamera } from '../hooks/useRouteCamera';
import { useViewport } from '../hooks/useViewport';
import type { RouteStop } from '../types';
import { findExpansionCamera } from '../utils/clusters';
import { formatDayTitle } from '../utils/stopFormat';
import { getReplayFrame, listRouteStops } from '../utils/stops';
import { ClusterSheet } from './ClusterSheet';
import { DayChips } from './DayChips';
import { OfflineMapBanner } from './OfflineMapBanner';
import { ReplayCard } from './ReplayCard';
import { RouteCanvas } from './RouteCanvas';
import { SummaryCard } from './SummaryCard';

export interface RouteMapProps<Spot extends JournalSpot> {
  title: string;
  days: Day<Spot>[];
  timeZone: string;
  figures: TripFigures;
  /** The map opens on this spot and highlights it. */
  focusedSpotId?: string;
  onSpotPress: (spot: Spot) => void;
}

/** The map and its controls. `days` must contain a spot with coordinates. */
export function RouteMap<Spot extends JournalSpot>({
  title,
  days,
  timeZone,
  figures,
  focusedSpotId,
  onSpotPress,
}: RouteMapProps<Spot>): ReactNode {
  const insets = useSafeAreaInsets();
  const { viewport, onMapLayout, onTopLayout, onBottomLayout } = useViewport();
  const [selection, setSelection] = useState<{ date: string | null; spotId?: string }>({
    date: null,
    spotId: focusedSpotId,
  });
  const [listedSpotIds, setListedSpotIds] = useState<Set<string> | null>(null);

  const locatedDays = days.filter((day) => day.spots.some(hasPosition));
  const selectedDay = locatedDays.find((day) => day.date === selection.date);
  const stops = listRouteStops(selectedDay ? [selectedDay] : days);
  const focusedStop = stops.find(({ spot }) => spot.id === selection.spotId);
  const listedStops = stops.filter(({ spot }) => listedSpotIds?.has(spot.id));

  const replay = useReplay(stops.length);
  const selectedStops = focusedStop ? [focusedStop] : stops;
  const [camera, setCamera] = useRouteCamera(
    replay.stopIndex === null ? selectedStops : getReplayFrame(stops, replay.stopIndex),
    viewport,
    replay.stopIndex,
  );

  function frameRoute(date: string | null): void {
    replay.close();
    setSelection({ date });
    setCamera(null);
  }

  function openStop(stop: RouteStop<Spot>): void {
    replay.pause();
    onSpotPress(stop.spot);
  }

  function openMarker(markerStops: RouteStop<Spot>[]): void {
    if (markerStops.length === 1) return openStop(markerStops[0]!);
    const closerCamera = findExpansionCamera(markerStops, camera, viewport);
    if (closerCamera) setCamera(closerCamera);
    else setListedSpotIds(new Set(markerStops.map(({ spot }) => spot.id)));
  }

  return (
    <View onLayout={onMapLayout} style={styles.container}>
      <RouteCanvas
        viewport={viewport}
        camera={camera}
        stops={stops}
        focusedStop={focusedStop}
        replayIndex={replay.stopIndex}
        onCameraChange={setCamera}
        onMarkerPress={openMarker}
      />
      <View onLayout={onTopLayout} style={styles.controls}>
        <IconButton
          icon={Scan}
          label={strings.map.fitRoute}
          variant="floating"
          onPress={() => frameRoute(selection.date)}
          style={[styles.fitButton, { marginTop: insets.top + spacing.sm }]}
        />
        {locatedDays.length > 1 && replay.stopIndex === null && (
          <DayChips
            days={locatedDays}
            selectedDate={selectedDay?.date ?? null}
            onSelect={frameRoute}
          />
        )}
      </View>
      <View onLayout={onBottomLayout} style={styles.controls}>
        <View style={[styles.cards, { marginBottom: Math.max(insets.bottom, spacing.lg) }]}>
          {replay.stopIndex === null ? (
            <>
              <OfflineMapBanner />
              <SummaryCard
                title={selectedDay ? formatDayTitle(selectedDay) : title}
                figures={selectedDay ? getTripFigures([selectedDay]) : figures}
                stopCount={stops.length}
                onReplayPress={replay.play}
              />
            </>
          ) : (
            <ReplayCard
              replay={replay}
              stops={stops}
              stopIndex={replay.stopIndex}
              timeZone={timeZone}
              onStopPress={openStop}
            />
          )}
        </View>
      </View>
      {listedStops.length > 0 && (
        <ClusterSheet
          stops={listedStops}
          timeZone={timeZone}
          onStopPress={openStop}
          onClose={() => setListedSpotIds(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'space-between' },
  controls: { pointerEvents: 'box-none' },
  fitButton: { alignSelf: 'flex-end', marginRight: spacing.lg },
  cards: { gap: spacing.sm, marginHorizontal: spacing.lg },
});
