import {
  BLUE,
  buildQuadrantPhotoUri,
  expectColors,
  getMaxChannelDifference,
  getMaxChroma,
  GREEN,
  readPhoto,
  RED,
  SAND,
} from '@dev/jest/pixels';
import { createSignedInPhone } from '@dev/jest/testPhone';

import { ensurePhotoFile } from '@/lib/photos/photoTransfers';
import { strings } from '@/shared/constants/strings';

import { IDENTITY_RECIPE } from '../utils/recipe';
import { storeEditedPhoto } from './storeEditedPhoto';

const FILTERS = Object.keys(strings.editor.filters);
const ORIGINAL_COLORS = [RED, GREEN, BLUE, SAND];

let scope;

beforeAll(async () => {
  ({ scope } = await createSignedInPhone());
});

async function renderRecipe(changes, sourceUri = buildQuadrantPhotoUri()) {
  const { mediaKey } = await storeEditedPhoto(scope, sourceUri, { ...IDENTITY_RECIPE, ...changes });
  return readPhoto(await ensurePhotoFile(scope, mediaKey, 'full'));
}

function getMinChannel(colors) {
  return Math.min(...colors.flat());
}

function getChannelRange(colors) {
  return Math.max(...colors.flat()) - getMinChannel(colors);
}

test.each([
  [90, [BLUE, RED, SAND, GREEN]],
  [180, [SAND, BLUE, GREEN, RED]],
  [270, [GREEN, SAND, RED, BLUE]],
])('rotation %d turns the photo clockwise', async (rotation, expectedColors) => {
  const { colors } = await renderRecipe({ rotation });

  expectColors(colors, expectedColors);
});

test('the crop refers to the rotated photo', async () => {
  const { colors } = await renderRecipe({ rotation: 90, crop: { x: 0.5, y: 0, w: 0.5, h: 1 } });

  expectColors(colors, [RED, RED, GREEN, GREEN]);
});

test('a large photo is cropped before it is limited to 2,048 px', async () => {
  const sourceUri = buildQuadrantPhotoUri({ width: 4096, height: 256 });

  const photo = await renderRecipe({ crop: { x: 0, y: 0, w: 0.5, h: 1 } }, sourceUri);

  expect(photo).toMatchObject({ width: 2048, height: 256 });
});

test.each([
  ['brightness', getMinChannel],
  ['contrast', getChannelRange],
  ['saturation', getMaxChroma],
])('%s changes the pixels in the direction of its sign', async (adjustment, measureColors) => {
  const lowered = await renderRecipe({ [adjustment]: -0.5 });
  const raised = await renderRecipe({ [adjustment]: 0.5 });

  expect(measureColors(lowered.colors)).toBeLessThan(measureColors(ORIGINAL_COLORS) - 10);
  expect(measureColors(raised.colors)).toBeGreaterThan(measureColors(ORIGINAL_COLORS) + 10);
});

test('mono stays greyscale at full saturation', async () => {
  const { colors } = await renderRecipe({ filter: 'mono', saturation: 1 });

  expect(getMaxChroma(colors)).toBe(0);
});

test.each(FILTERS)('the %s filter differs visibly from every other', async (filter) => {
  const { colors } = await renderRecipe({ filter });

  for (const otherFilter of FILTERS.filter((name) => name !== filter)) {
    const other = await renderRecipe({ filter: otherFilter });
    expect(getMaxChannelDifference(colors, other.colors)).toBeGreaterThan(20);
  }
});
