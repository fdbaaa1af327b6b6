import * as L from 'leaflet';

import { getButton, getElement } from '../dom';
import type { Lightbox } from '../lightbox';
import { watchCurrentSpot } from '../readingPosition';
import type { Spot } from '../spots';
import { createBaseLayer } from './baseLayer';
import {
  flyToView,
  getDayView,
  getFittedView,
  getRouteView,
  hasSinglePosition,
  jumpToView,
  MAX_ZOOM,
} from './camera';
import { addMarkerLayer } from './markers';
import { buildLine, buildRoute, getDayLeg, type Cluster, type RoutePoint } from './route';

export function createRouteMap(panel: HTMLElement, spots: Spot[], lightbox: Lightbox): void {
  const container = getElement(panel, '.route-map');
  const route = buildRoute(spots);
  const map = L.map(container, {
    minZoom: 0,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0.25,
    zoomControl: false,
    // A tile that is fading in would be printed transparent.
    fadeAnimation: false,
  });
  map.attributionControl.setPrefix(false);
  L.control.scale({ imperial: false }).addTo(map);
  const baseLayer = createBaseLayer(container.dataset.tileUrl).addTo(map);
  L.polyline(buildLine(route), { className: 'route-line', interactive: false }).addTo(map);
  const dayLine = L.polyline([], { className: 'day-line', interactive: false }).addTo(map);
  // A segment of zero length with round caps draws a dot, for positions merged into a cluster.
  const dotSegments = route.map(({ position }) => [position, position]);
  L.polyline(dotSegments, { className: 'route-dots', interactive: false, smoothFactor: 0 }).addTo(
    map,
  );

  /** Opens a single spot, and zooms to a cluster unless no zoom could separate its spots. */
  function selectCluster(cluster: Cluster): void {
    if (cluster.length === 1) {
      lightbox.open(spots, cluster[0].spot);
    } else if (hasSinglePosition(cluster) || map.getZoom() >= MAX_ZOOM) {
      const clusterSpots = cluster.map(({ spot }) => spot);
      lightbox.open(clusterSpots, cluster[0].spot);
    } else {
      const { center, zoom } = getFittedView(map, cluster, MAX_ZOOM);
      // On a small map the fitted zoom may not exceed the current one.
      flyToView(map, { center, zoom: Math.min(MAX_ZOOM, Math.max(zoom, map.getZoom() + 1)) });
    }
  }

  function showDay(daySection: HTMLElement | undefined): void {
    const dayLeg = daySection ? getDayLeg(route, daySection) : [];
    dayLine.setLatLngs(buildLine(dayLeg));
    panel.classList.toggle('has-day-line', dayLeg.length > 0);
    flyToView(map, dayLeg.length > 0 ? getDayView(map, route, dayLeg) : getRouteView(map, route));
  }

  const markerLayer = addMarkerLayer(map, route, selectCluster);
  jumpToView(map, getRouteView(map, route));
  connectControls(panel, map, route);
  watchAppearance(map, baseLayer, route);

  let currentDaySection: HTMLElement | undefined;
  watchCurrentSpot(spots, (spot) => {
    markerLayer.highlightSpot(spot);
    if (spot?.daySection === currentDaySection) return;
    currentDaySection = spot?.daySection;
    showDay(currentDaySection);
  });
}

function connectControls(panel: HTMLElement, map: L.Map, route: RoutePoint[]): void {
  getButton(panel, 'zoom-in').addEventListener('click', () => map.zoomIn());
  getButton(panel, 'zoom-out').addEventListener('click', () => map.zoomOut());
  getButton(panel, 'fit').addEventListener('click', () => flyToView(map, getRouteView(map, route)));

  function setEnlarged(isEnlarged: boolean): void {
    panel.classList.toggle('is-enlarged', isEnlarged);
    getButton(panel, isEnlarged ? 'shrink' : 'enlarge').focus({ preventScroll: true });
    refitRoute(map, route);
  }
  getButton(panel, 'enlarge').addEventListener('click', () => setEnlarged(true));
  getButton(panel, 'shrink').addEventListener('click', () => setEnlarged(false));
}

/** Redraws the map when the colour scheme changes, and before and after printing. */
function watchAppearance(map: L.Map, baseLayer: L.GridLayer, route: RoutePoint[]): void {
  // `GridLayer.redraw` would request tiles at the map's fractional zoom.
  const redrawBaseLayer = () => baseLayer.remove().addTo(map);
  matchMedia('(prefers-color-scheme: dark)').addEventListener('change', redrawBaseLayer);
  for (const eventName of ['beforeprint', 'afterprint']) {
    addEventListener(eventName, () => {
      // Print styles do not apply yet, so a class sets the map's printed size and colours.
      document.documentElement.classList.toggle('is-printing', eventName === 'beforeprint');
      refitRoute(map, route);
      redrawBaseLayer();
    });
  }
}

function refitRoute(map: L.Map, route: RoutePoint[]): void {
  map.invalidateSize();
  jumpToView(map, getRouteView(map, route));
}
