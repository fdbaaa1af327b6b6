import * as L from 'leaflet';

import { getPositions, type RoutePoint } from './route';

/** Readers' coordinates are about 100 m apart, which is one marker's width at this zoom. */
export const MAX_ZOOM = 16;
const MAX_FIT_ZOOM = 14;
/** Wide enough to show a coastline or a border around most positions. */
const SINGLE_POSITION_ZOOM = 7;
const REGION_ZOOM = 9;
const MAX_DAY_ZOOM_INCREASE = 2.5;
const FLIGHT_DURATION_S = 0.8;

export interface View {
  center: L.LatLng;
  zoom: number;
}

/** Returns the closest view, up to `maxZoom`, in which the markers of all `points` are visible. */
export function getFittedView(map: L.Map, points: RoutePoint[], maxZoom: number): View {
  const bounds = L.latLngBounds(getPositions(points));
  const { x: width, y: height } = map.getSize();
  const padding = L.point(Math.max(160, width * 0.3), Math.max(84, height * 0.26));
  const projectedCenter = map
    .project(bounds.getSouthWest(), 0)
    .add(map.project(bounds.getNorthEast(), 0))
    .divideBy(2);
  return {
    center: map.unproject(projectedCenter, 0),
    zoom: Math.min(maxZoom, map.getBoundsZoom(bounds, false, padding)),
  };
}

export function getRouteView(map: L.Map, route: RoutePoint[]): View {
  return getFittedView(map, route, hasSinglePosition(route) ? SINGLE_POSITION_ZOOM : MAX_FIT_ZOOM);
}

/** Fits `dayLeg`, but stays near the zoom of the whole route, so that its context is visible. */
export function getDayView(map: L.Map, route: RoutePoint[], dayLeg: RoutePoint[]): View {
  const contextZoom = Math.max(REGION_ZOOM, getRouteView(map, route).zoom + MAX_DAY_ZOOM_INCREASE);
  return getFittedView(map, dayLeg, Math.min(MAX_FIT_ZOOM, contextZoom));
}

export function hasSinglePosition(points: RoutePoint[]): boolean {
  return points.every(({ position }) => position.equals(points[0]!.position));
}

export function jumpToView(map: L.Map, { center, zoom }: View): void {
  map.setView(center, zoom, { animate: false });
}

export function flyToView(map: L.Map, view: View): void {
  if (matchMedia('(prefers-reduced-motion: reduce)').matches) jumpToView(map, view);
  else map.flyTo(view.center, view.zoom, { duration: FLIGHT_DURATION_S });
}
