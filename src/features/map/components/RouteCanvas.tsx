import { type ReactNode, useMemo } from 'react';

import type { MapPolyline, MapViewProps } from '@/lib/adapters/maps';
import type { Position } from '@/lib/geometry';
import { buildRoutePath, interpolatePosition } from '@/lib/map/routePath';
import { useColors, useThemeScheme } from '@/shared/theme/ThemeContext';

import { useLegProgress } from '../hooks/useLegProgress';
import type { RouteStop } from '../types';
import { getVisibleClusters, snapStopsToClusters } from '../utils/clusters';
import { layOutLabels } from '../utils/labels';
import { buildMarkerContent } from './PhotoMarker';
import { ThemedMapView } from './ThemedMapView';

const LINE_WIDTH_PX = 3;
const UNTRAVELED_ALPHA_HEX = '4D';

type Overlays = Pick<MapViewProps, 'markers' | 'polylines'>;

interface RouteCanvasProps<Stop extends RouteStop> extends Pick<
  MapViewProps,
  'viewport' | 'camera' | 'onCameraChange'
> {
  stops: Stop[];
  focusedStop: Stop | undefined;
  replayIndex: number | null;
  onMarkerPress: (stops: Stop[]) => void;
}

/** Draws the route with a marker per cluster or, during a replay, with one moving marker. */
export function RouteCanvas<Stop extends RouteStop>({
  stops,
  focusedStop,
  replayIndex,
  onMarkerPress,
  ...mapProps
}: RouteCanvasProps<Stop>): ReactNode {
  const { camera, viewport } = mapProps;
  const scheme = useThemeScheme();
  const { accent } = useColors();
  const legProgress = useLegProgress(replayIndex);
  // These keep their identity while legProgress renders this component on every frame.
  const routePath = useMemo(() => buildRoutePath(stops), [stops]);
  const traveledPath = useMemo(
    () => buildRoutePath(stops.slice(0, replayIndex ?? 0)),
    [stops, replayIndex],
  );

  function buildLine(id: string, path: Position[], color = accent): MapPolyline {
    return { id, path, color, width: LINE_WIDTH_PX };
  }

  function buildClusterOverlays(): Overlays {
    const clusters = getVisibleClusters(stops, camera, viewport, focusedStop);
    const leadStops = clusters.map(({ leadStop }) => leadStop);
    const markerPath = buildRoutePath(snapStopsToClusters(stops, clusters));
    const labels = layOutLabels(leadStops, markerPath, camera, viewport);
    const markers = clusters.map((cluster, index) => {
      const isHighlighted = cluster.leadStop === focusedStop;
      return {
        id: cluster.leadStop.spot.id,
        position: cluster.leadStop,
        onPress: () => onMarkerPress(cluster.stops),
        ...buildMarkerContent({ cluster, label: labels[index] ?? null, isHighlighted }, scheme),
      };
    });
    return { markers, polylines: [buildLine('route', markerPath)] };
  }

  function buildReplayOverlays(stopIndex: number): Overlays {
    const stop = stops[stopIndex]!;
    const previousStop = stops[stopIndex - 1] ?? stop;
    const position = interpolatePosition(previousStop, stop, legProgress);
    const cluster = { leadStop: stop, stops: [stop] };
    const marker = {
      id: 'replay',
      position,
      onPress: () => onMarkerPress(cluster.stops),
      ...buildMarkerContent({ cluster, label: null, isHighlighted: true }, scheme),
    };
    return {
      markers: [marker],
      polylines: [
        buildLine('route', routePath, accent + UNTRAVELED_ALPHA_HEX),
        buildLine('travelled', traveledPath),
        buildLine('leg', buildRoutePath([previousStop, position])),
      ],
    };
  }

  const { markers, polylines } =
    replayIndex === null ? buildClusterOverlays() : buildReplayOverlays(replayIndex);
  return (
    <ThemedMapView
      markers={markers}
      polylines={polylines.filter(({ path }) => path.length > 1)}
      {...mapProps}
    />
  );
}
