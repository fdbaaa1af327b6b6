import Supercluster from 'supercluster';

import type { Position } from '@/lib/geometry';
import {
  getOffsetFromCenter,
  getWorldSizePx,
  type MapCamera,
  type Viewport,
} from '@/lib/map/projection';
import { wrapLongitude } from '@/lib/map/routePath';

import { BUILDING_ZOOM } from '../constants';
import type { Cluster } from '../types';
import { fitCamera } from './camera';

const MAX_MARKER_COUNT = 100;
const MIN_RADIUS_PX = 56;
const RADIUS_GROWTH_FACTOR = 1.5;
const MIN_EXPANSION_ZOOM_STEP = 0.5;

/** Groups `stops` around lead stops that are at least `radiusPx` apart. Earlier stops lead. */
function clusterStops<Stop extends Position>(
  stops: Stop[],
  { center, zoom }: MapCamera,
  radiusPx: number,
  focusedStop?: Stop,
): Cluster<Stop>[] {
  const points = stops.map(({ lat, lon }, stopIndex) => ({
    type: 'Feature' as const,
    // Supercluster does not cluster across the antimeridian, so that is moved opposite the camera.
    geometry: { type: 'Point' as const, coordinates: [wrapLongitude(lon - center.lon), lat] },
    properties: { stopIndex },
  }));
  // Supercluster seeds clusters in input order.
  if (focusedStop) points.unshift(...points.splice(stops.indexOf(focusedStop), 1));

  // One level whose tile is the whole world gives the exact radius at a fractional zoom.
  const index = new Supercluster<{ stopIndex: number }, object>({
    maxZoom: 0,
    extent: getWorldSizePx(zoom),
    radius: radiusPx,
  }).load(points);

  return index.getClusters([-180, -90, 180, 90], 0).map(({ properties }) => {
    const stopIndexes =
      'cluster_id' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.stopIndex)
        : [properties.stopIndex];
    const members = stopIndexes
      .sort((left, right) => left - right)
      .map((stopIndex) => stops[stopIndex]!);
    return {
      leadStop: members.find((stop) => stop === focusedStop) ?? members[0]!,
      stops: members,
    };
  });
}

/**
 * Returns at most MAX_MARKER_COUNT clusters, which cover the viewport and about half a viewport
 * around it. `focusedStop`, one of `stops`, leads its cluster.
 */
export function getVisibleClusters<Stop extends Position>(
  stops: Stop[],
  camera: MapCamera,
  viewport: Viewport,
  focusedStop?: Stop,
): Cluster<Stop>[] {
  function isNearViewport({ leadStop }: Cluster<Stop>): boolean {
    const { x, y } = getOffsetFromCenter(camera, leadStop);
    return Math.abs(x) <= viewport.width && Math.abs(y) <= viewport.height;
  }

  for (let radiusPx = MIN_RADIUS_PX; ; radiusPx *= RADIUS_GROWTH_FACTOR) {
    const clusters = clusterStops(stops, camera, radiusPx, focusedStop).filter(isNearViewport);
    if (clusters.length <= MAX_MARKER_COUNT) return clusters;
  }
}

/** Replaces each clustered stop by its lead stop, so that the route line joins the markers. */
export function snapStopsToClusters<Stop>(stops: Stop[], clusters: Cluster<Stop>[]): Stop[] {
  const leadStopsByStop = new Map(
    clusters.flatMap((cluster) => cluster.stops.map((stop) => [stop, cluster.leadStop] as const)),
  );
  return stops
    .map((stop) => leadStopsByStop.get(stop) ?? stop)
    .filter((stop, index, snappedStops) => stop !== snappedStops[index - 1]);
}

/** Returns a closer camera at which `stops` form several clusters, or null if there is none. */
export function findExpansionCamera(
  stops: Position[],
  camera: MapCamera,
  viewport: Viewport,
): MapCamera | null {
  const minZoom = camera.zoom + MIN_EXPANSION_ZOOM_STEP;
  if (minZoom > BUILDING_ZOOM) return null;
  const closerCamera = fitCamera(stops, viewport, { minZoom, maxZoom: BUILDING_ZOOM });
  return clusterStops(stops, closerCamera, MIN_RADIUS_PX).length > 1 ? closerCamera : null;
}
