import fc from 'fast-check';

import {
  buildCenteredCrop,
  fitRectangle,
  FULL_CROP,
  getPixelCrop,
  HANDLE_DIRECTIONS,
  moveCrop,
  resizeCrop,
  rotateCrop,
} from './cropGeometry';

const CROP = { x: 0.1, y: 0.2, w: 0.6, h: 0.3 };

const distanceArbitrary = fc.double({ min: -2, max: 2, noNaN: true });
const dragArbitrary = fc.record({
  handle: fc.constantFrom(...Object.keys(HANDLE_DIRECTIONS)),
  offset: fc.record({ x: distanceArbitrary, y: distanceArbitrary }),
  isAspectLocked: fc.boolean(),
});
const editedCropArbitrary = fc
  .array(dragArbitrary)
  .map((drags) =>
    drags.reduce(
      (crop, { handle, offset, isAspectLocked }) =>
        rotateCrop(moveCrop(resizeCrop(crop, handle, offset, isAspectLocked), offset)),
      FULL_CROP,
    ),
  );

test('a corner drag keeps the opposite corner fixed', () => {
  expect(resizeCrop(CROP, 'topLeft', { x: 0.2, y: -0.1 }, false)).toEqual({
    x: 0.3,
    y: 0.1,
    w: 0.4,
    h: 0.4,
  });
});

test('an edge drag changes one dimension', () => {
  expect(resizeCrop(CROP, 'right', { x: 0.1, y: 0.3 }, false)).toEqual({ ...CROP, w: 0.7 });
});

test('a drag past the opposite corner stops at the minimum size', () => {
  expect(resizeCrop(CROP, 'bottomRight', { x: -1, y: -1 }, false)).toEqual({
    ...CROP,
    w: 0.15,
    h: 0.15,
  });
});

test('a locked aspect ratio holds when one side reaches the edge', () => {
  expect(resizeCrop(CROP, 'bottomRight', { x: 1, y: 1 }, true)).toEqual({
    ...CROP,
    w: 0.9,
    h: 0.45,
  });
});

test('a moved crop stops at the edges with its size unchanged', () => {
  expect(moveCrop(CROP, { x: -1, y: 1 })).toEqual({ ...CROP, x: 0, y: 0.7 });
});

test('a clockwise turn moves a top left crop to the top right', () => {
  expect(rotateCrop({ x: 0, y: 0, w: 0.5, h: 0.25 })).toEqual({ x: 0.75, y: 0, w: 0.25, h: 0.5 });
});

test.each([
  [1, { x: 500, y: 0, width: 3000, height: 3000 }],
  [16 / 9, { x: 0, y: 375, width: 4000, height: 2250 }],
])('the preset of ratio %d is the largest centred crop', (aspectRatio, expected) => {
  const size = { width: 4000, height: 3000 };

  expect(getPixelCrop(buildCenteredCrop(size, aspectRatio), size)).toEqual(expected);
});

test('a fitted photo is centred inside the margin', () => {
  const bounds = fitRectangle({ width: 400, height: 200 }, { width: 240, height: 300 }, 20);

  expect(bounds).toEqual({ x: 20, y: 100, width: 200, height: 100 });
});

test('any sequence of edits gives a crop in the ranges that the server accepts', () => {
  fc.assert(
    fc.property(editedCropArbitrary, ({ x, y, w, h }) => {
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(Math.max(x, y)).toBeLessThan(1);
      expect(Math.min(w, h)).toBeGreaterThan(0);
      expect(Math.max(w, h)).toBeLessThanOrEqual(1);
    }),
  );
});

test('a pixel crop is never empty or outside the photo', () => {
  const edgeArbitrary = fc.integer({ min: 1, max: 9000 });
  fc.assert(
    fc.property(editedCropArbitrary, edgeArbitrary, edgeArbitrary, (crop, width, height) => {
      const pixels = getPixelCrop(crop, { width, height });

      expect(Math.min(pixels.width, pixels.height)).toBeGreaterThanOrEqual(1);
      expect(pixels.x + pixels.width).toBeLessThanOrEqual(width);
      expect(pixels.y + pixels.height).toBeLessThanOrEqual(height);
    }),
  );
});
