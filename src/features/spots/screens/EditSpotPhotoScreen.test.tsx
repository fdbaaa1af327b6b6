import { openEditor, readPreviewColors } from '@dev/jest/photoEditor';
import { BLUE, expectColors, getMaxChroma, GREEN, RED, SAND } from '@dev/jest/pixels';
import { press, renderApp, screen } from '@dev/jest/renderApp';
import { expectSyncedSpot, openSpotDetail, readDisplayedPhoto } from '@dev/jest/spotDetail';
import { createSignedInPhone } from '@dev/jest/testPhone';
import { act, fireEvent } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const ORIGINAL_COLORS = [RED, GREEN, BLUE, SAND];

async function openSpotEditor() {
  const app = await openSpotDetail();
  await openEditor();
  return app;
}

function moveSlider(label, trackFraction) {
  const slider = screen.getByLabelText(label);
  const { minimumValue, maximumValue } = slider.props;
  fireEvent(slider, 'valueChange', minimumValue + trackFraction * (maximumValue - minimumValue));
}

async function dragCrop(name, translation) {
  await act(async () => fireGestureHandler(getByGestureTestId(`crop-${name}`), [translation]));
}

async function applySquareMonoEdit() {
  const app = await openSpotEditor();
  await press('Mono', 'radio');
  await press('Crop', 'tab');
  await press('Square');
  await press('Apply');
  await expectSyncedSpot(app.account, { editedMediaKey: expect.any(String) });
  return app;
}

async function openEditedSpotOnSecondPhone() {
  const { account, url, stopApp } = await applySquareMonoEdit();
  await stopApp();
  const { phone } = await createSignedInPhone(account);
  renderApp(phone, url);
  await screen.findByRole('button', { name: 'Edit photo' });
  return { account, phone };
}

test('the saved copy has the colours of the preview', async () => {
  await openSpotEditor();
  await press('Film', 'radio');
  await press('Adjust', 'tab');
  moveSlider('Brightness', 0.7);
  const previewColors = readPreviewColors();

  await press('Apply');

  expectColors((await readDisplayedPhoto()).colors, previewColors);
});

test('the whole recipe syncs', async () => {
  const { account } = await openSpotEditor();

  await press('Warm', 'radio');
  await press('Adjust', 'tab');
  moveSlider('Brightness', 0.55);
  moveSlider('Contrast', 0);
  moveSlider('Saturation', 1);
  await press('Crop', 'tab');
  await press('Square');
  await press('Rotate');
  await press('Apply');

  await expectSyncedSpot(account, {
    editRecipe: {
      filter: 'warm',
      brightness: 0.1,
      contrast: -1,
      saturation: 1,
      rotation: 90,
      crop: { x: 0, y: 0.125, w: 1, h: 0.75 },
    },
  });
});

test('dragging a corner and then the frame selects that part of the photo', async () => {
  await openSpotEditor();
  await press('Crop', 'tab');

  await dragCrop('bottomRight', { translationX: -160, translationY: -120 });
  await dragCrop('frame', { translationX: 160, translationY: 0 });
  await press('Apply');

  expectColors((await readDisplayedPhoto()).colors, [GREEN, GREEN, GREEN, GREEN]);
});

test('a screen reader can move a crop handle', async () => {
  await openSpotEditor();
  await press('Crop', 'tab');

  fireEvent(screen.getByRole('adjustable', { name: 'Right edge' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await press('Apply');

  expect(await readDisplayedPhoto()).toMatchObject({ width: 152, height: 120 });
});

test('the preview shows the original only while it is held', async () => {
  await openSpotEditor();
  await press('Mono', 'radio');

  fireEvent(screen.getByRole('img', { name: 'Edited photo' }), 'pressIn');
  expectColors(readPreviewColors(), ORIGINAL_COLORS);

  fireEvent(screen.getByRole('img', { name: 'Original photo' }), 'pressOut');
  expect(getMaxChroma(readPreviewColors())).toBe(0);
});

test('"Undo all changes" returns the preview to the original', async () => {
  await openSpotEditor();
  await press('Mono', 'radio');

  await press('Undo all changes');

  expectColors(readPreviewColors(), ORIGINAL_COLORS);
});

test('closing with unapplied changes asks first', async () => {
  await openSpotEditor();
  await press('Mono', 'radio');

  await press('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a full disk gives a plain message and keeps the edit open', async () => {
  const { phone } = await openSpotEditor();
  await press('Mono', 'radio');
  phone.files.setAvailableBytes(0);

  await press('Apply');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Mono' })).toBeChecked();
});

test('applying no changes to an edited photo restores the original after a confirmation', async () => {
  const { account } = await applySquareMonoEdit();
  await openEditor();

  await press('Apply');
  await press('Use the original');

  await expectSyncedSpot(account, {
    editedMediaKey: null,
    editRecipe: null,
    width: 160,
    height: 120,
  });
});

test('a second phone restores the synced recipe and re-edits from the original', async () => {
  await openEditedSpotOnSecondPhone();
  await openEditor();

  await press('Restore last edit');
  await press('None', 'radio');
  await press('Apply');

  const { colors, ...size } = await readDisplayedPhoto();
  expect(size).toEqual({ width: 120, height: 120 });
  expectColors(colors, ORIGINAL_COLORS);
});

test('a second phone that is offline opens the Editor once it reconnects', async () => {
  const { phone } = await openEditedSpotOnSecondPhone();
  phone.connectivity.setConnectionType('none');
  await press('Edit photo');
  await screen.findByText('No connection');

  phone.connectivity.setConnectionType('wifi');

  expect(await screen.findByRole('img', { name: 'Original photo' })).toBeOnTheScreen();
});
