import { openEditor, readPreviewColors } from '@dev/jest/photoEditor';
import { BLUE, expectColors, getMaxChroma, GREEN, RED, SAND } from '@dev/jest/pixels';
import { press } from '@dev/jest/renderApp';
import { openSpotDetail, readDisplayedPhoto } from '@dev/jest/spotDetail';

async function applyMonoFilter() {
  await openSpotDetail();
  await openEditor();
  await press('Mono', 'radio');
  await press('Apply');
}

test('acceptance 7: a spot saved with the mono filter shows a greyscale image', async () => {
  await applyMonoFilter();

  const { colors } = await readDisplayedPhoto();

  expect(getMaxChroma(colors)).toBe(0);
  expect(new Set(colors.flat()).size).toBe(4);
});

test('acceptance 7: reopening the Editor shows the original', async () => {
  await applyMonoFilter();

  await openEditor();

  expectColors(readPreviewColors(), [RED, GREEN, BLUE, SAND]);
});
