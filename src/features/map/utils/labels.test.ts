import { getPositionAtOffset } from '@/lib/map/projection';

import { layOutLabels } from './labels';

const VIEWPORT = { width: 390, height: 844, paddingTop: 0, paddingBottom: 0 };
const CAMERA = { center: { lat: 38.7, lon: -9.1 }, zoom: 8 };

function buildStop(placeName, x, y) {
  return { ...getPositionAtOffset(CAMERA, { x, y }), spot: { placeName } };
}

function getLabelSides(stops, routePath = []) {
  return layOutLabels(stops, routePath, CAMERA, VIEWPORT).map((label) => label?.side ?? null);
}

test('a place is named once', () => {
  const stops = [buildStop('Lisbon', 0, 0), buildStop('Lisbon', 0, 100)];

  expect(getLabelSides(stops)).toEqual(['right', null]);
});

test('a label avoids another marker', () => {
  const stops = [buildStop('Lisbon', 0, 0), buildStop('Évora', 70, 0)];

  expect(getLabelSides(stops)).toEqual(['left', 'right']);
});

test('a label avoids the route line', () => {
  const stop = buildStop('Lisbon', 0, 0);

  expect(getLabelSides([stop], [stop, buildStop('Madrid', 900, 20)])).toEqual(['left']);
});

test('a label stays inside the viewport', () => {
  expect(getLabelSides([buildStop('Lisbon', 150, 0)])).toEqual(['left']);
});
