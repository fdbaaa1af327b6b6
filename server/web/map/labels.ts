import * as L from 'leaflet';

import { getElement } from '../dom';

const LABEL_SIDES = ['right', 'left', 'below', 'above'];

/** Shows each place name once, on a side of its marker where it covers no marker or label. */
export function layOutLabels(map: L.Map, markerElements: HTMLElement[], line: L.LatLng[]): void {
  const origin = map.getContainer().getBoundingClientRect();
  const viewport = L.bounds([0, 0], map.getSize());
  const linePixels = line.map((position) => map.latLngToContainerPoint(position));
  const occupiedBoxes = markerElements.map(measureBox);
  const shownNames = new Set<string | null>();

  function measureBox(element: HTMLElement): L.Bounds {
    const { left, top, right, bottom } = element.getBoundingClientRect();
    return L.bounds([left - origin.x, top - origin.y], [right - origin.x, bottom - origin.y]);
  }

  function moveLabel(label: HTMLElement, side: string): L.Bounds {
    label.dataset.side = side;
    return measureBox(label);
  }

  function isFree(box: L.Bounds): boolean {
    return viewport.contains(box) && !occupiedBoxes.some((other) => other.overlaps(box));
  }

  function isOnLine(box: L.Bounds): boolean {
    return linePixels.some((end, index) =>
      L.LineUtil.clipSegment(linePixels[index - 1] ?? end, end, box),
    );
  }

  for (const markerElement of markerElements) {
    const label = getElement(markerElement, '.marker-label');
    label.hidden = shownNames.has(label.textContent);
    if (label.hidden) continue;
    const freeSides = LABEL_SIDES.filter((side) => isFree(moveLabel(label, side)));
    const bestSide = freeSides.find((side) => !isOnLine(moveLabel(label, side))) ?? freeSides[0];
    if (bestSide) {
      occupiedBoxes.push(moveLabel(label, bestSide));
      shownNames.add(label.textContent);
    } else {
      label.hidden = true;
    }
  }
}
