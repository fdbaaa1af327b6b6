import * as L from 'leaflet';

import { buildRoutePath, wrapLongitude } from '../../../src/lib/map/routePath';
import type { Spot } from '../spots';

export interface RoutePoint {
  spot: Spot;
  placeName: string;
  /** The longitude may exceed ±180, so that each leg takes the short way round the globe. */
  position: L.LatLng;
}

/** Points in route order. The first one gives the cluster its position, photo and name. */
export type Cluster = [RoutePoint, ...RoutePoint[]];

/** Returns a point for each spot that has coordinates. */
export function buildRoute(spots: Spot[]): RoutePoint[] {
  const route: RoutePoint[] = [];
  for (const spot of spots) {
    const { lat, lon, placeName = '' } = spot.figure.dataset;
    if (!lat || !lon) continue;
    const continuousLon = wrapLongitude(Number(lon), route.at(-1)?.position.lng);
    route.push({ spot, placeName, position: L.latLng(Number(lat), continuousLon) });
  }
  return route;
}

/**
 * Groups `route` into clusters that are at least `spacingPx` apart at `zoom`. Supercluster does not
 * fit: it wraps longitudes, and it moves a cluster to its centroid, off the route line.
 */
export function clusterRoute(route: RoutePoint[], zoom: number, spacingPx: number): Cluster[] {
  const clusters: { pixel: L.Point; points: Cluster }[] = [];
  for (const point of route) {
    const pixel = L.CRS.EPSG3857.latLngToPoint(point.position, zoom);
    const cluster = clusters.find(
      ({ pixel: { x, y } }) =>
        Math.abs(x - pixel.x) < spacingPx && Math.abs(y - pixel.y) < spacingPx,
    );
    if (cluster) cluster.points.push(point);
    else clusters.push({ pixel, points: [point] });
  }
  return clusters.map(({ points }) => points);
}

export function getPositions(points: RoutePoint[]): L.LatLng[] {
  return points.map(({ position }) => position);
}

/** Returns the line through `points`, with the same great-circle arcs as the app's map. */
export function buildLine(points: RoutePoint[]): L.LatLng[] {
  const positions = points.map(({ position }) => ({ lat: position.lat, lon: position.lng }));
  return buildRoutePath(positions).map(({ lat, lon }) => L.latLng(lat, lon));
}

/** Returns the points of `daySection`, preceded by the point from which the traveller arrived. */
export function getDayLeg(route: RoutePoint[], daySection: HTMLElement): RoutePoint[] {
  const isInDay = (point: RoutePoint | undefined) => point?.spot.daySection === daySection;
  return route.filter((point, index) => isInDay(point) || isInDay(route[index + 1]));
}
