import { HONOLULU, LISBON, PORTO, TOKYO } from '@dev/testing/positions';

import { getContentSize, getOffsetFromCenter } from '@/lib/map/projection';
import { buildRoutePath } from '@/lib/map/routePath';

import { fitCamera } from './camera';

const VIEWPORT = { width: 390, height: 844, paddingTop: 160, paddingBottom: 120 };
const ZOOM_RANGE = { minZoom: 2, maxZoom: 15 };
const KYOTO = { lat: 35.0116, lon: 135.7681 };

function isInView(camera, position) {
  const { x, y } = getOffsetFromCenter(camera, position);
  const { width, height } = getContentSize(VIEWPORT);
  return Math.abs(x) < width / 2 && Math.abs(y) < height / 2;
}

test('the fitted view keeps every position clear of the controls', () => {
  const camera = fitCamera([LISBON, PORTO], VIEWPORT, ZOOM_RANGE);

  expect([LISBON, PORTO].every((position) => isInView(camera, position))).toBe(true);
});

test('the fitted view of Tokyo and Honolulu shows the whole Pacific crossing', () => {
  const camera = fitCamera([TOKYO, HONOLULU], VIEWPORT, ZOOM_RANGE);

  expect(camera.center.lon).toBeCloseTo(170.9, 1);
  expect(buildRoutePath([TOKYO, HONOLULU]).every((point) => isInView(camera, point))).toBe(true);
});

test('a single position is shown at maxZoom', () => {
  expect(fitCamera([LISBON], VIEWPORT, ZOOM_RANGE)).toEqual({
    center: { lat: expect.closeTo(LISBON.lat), lon: expect.closeTo(LISBON.lon) },
    zoom: 15,
  });
});

test('a route that is too wide for minZoom is framed on its median position', () => {
  const camera = fitCamera([LISBON, TOKYO, KYOTO], VIEWPORT, { minZoom: 3, maxZoom: 15 });

  expect(isInView(camera, TOKYO)).toBe(true);
});
