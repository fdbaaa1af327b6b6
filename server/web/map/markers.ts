import * as L from 'leaflet';

import { createElement } from '../dom';
import type { Spot } from '../spots';
import { layOutLabels } from './labels';
import { clusterRoute, getPositions, type Cluster, type RoutePoint } from './route';

const MARKER_GAP_PX = 10;
/** Markers also exist this fraction of the view beyond each edge, ready for panning. */
const VIEW_PADDING_RATIO = 0.25;

export interface MarkerLayer {
  highlightSpot(spot: Spot | undefined): void;
}

/** Keeps one photo marker per cluster in view. */
export function addMarkerLayer(
  map: L.Map,
  route: RoutePoint[],
  onSelect: (cluster: Cluster) => void,
): MarkerLayer {
  let markersByKey = new Map<string, { cluster: Cluster; marker: L.Marker }>();
  let highlightedSpot: Spot | undefined;

  function addMarker(key: string, cluster: Cluster, sizePx: number): L.Marker {
    const button = createMarkerButton(cluster);
    button.addEventListener('click', () => onSelect(markersByKey.get(key)!.cluster));
    const icon = L.divIcon({ html: button, className: 'marker', iconSize: [sizePx, sizePx] });
    return L.marker(cluster[0].position, { icon, keyboard: false }).addTo(map);
  }

  function updateMarkers(): void {
    const container = map.getContainer();
    const sizePx = parseFloat(getComputedStyle(container).getPropertyValue('--marker-size'));
    const bounds = map.getBounds().pad(VIEW_PADDING_RATIO);
    const staleMarkers = markersByKey;
    markersByKey = new Map();
    for (const cluster of clusterRoute(route, map.getZoom(), sizePx + MARKER_GAP_PX)) {
      if (!bounds.contains(cluster[0].position)) continue;
      const key = [cluster[0].spot.figure.id, cluster.length, sizePx].join();
      const marker = staleMarkers.get(key)?.marker ?? addMarker(key, cluster, sizePx);
      markersByKey.set(key, { cluster, marker });
      staleMarkers.delete(key);
    }
    for (const { marker } of staleMarkers.values()) marker.remove();

    const elements = [...markersByKey.values()].map(({ marker }) => marker.getElement()!);
    layOutLabels(map, elements, getPositions(route));
    highlightSpot(highlightedSpot);
  }

  function highlightSpot(spot: Spot | undefined): void {
    highlightedSpot = spot;
    for (const { cluster, marker } of markersByKey.values()) {
      const isCurrent = cluster.some((point) => point.spot === spot);
      marker.getElement()?.classList.toggle('is-current', isCurrent);
    }
  }

  map.on('moveend', updateMarkers);
  return { highlightSpot };
}

function createMarkerButton(cluster: Cluster): HTMLButtonElement {
  const [{ spot, placeName }] = cluster;
  const button = createElement('button', { type: 'button' });
  const countText = cluster.length === 1 ? '1 spot' : `${cluster.length} spots`;
  button.setAttribute('aria-label', `${placeName}, ${countText}`);
  button.append(
    createElement('img', { src: spot.image.src, alt: '', draggable: false }),
    createElement('span', { className: 'marker-label', textContent: placeName }),
  );
  if (cluster.length > 1) {
    const textContent = String(cluster.length);
    button.append(createElement('span', { className: 'marker-count', textContent }));
  }
  return button;
}
