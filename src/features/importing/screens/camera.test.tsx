import {
  arrangeImport,
  buildLisbonPhotos,
  continueWithAllPhotos,
  LISBON,
  saveWithoutEditing,
  waitForTripDetail,
} from '@dev/jest/addSpotScreen';
import { press, screen } from '@dev/jest/renderApp';

async function openCameraTab() {
  const arrangement = await arrangeImport(buildLisbonPhotos(1), { timeZone: 'America/New_York' });
  await arrangement.openAddSpot();
  await press('Camera', 'tab');
  return arrangement;
}

async function openViewfinder() {
  const arrangement = await openCameraTab();
  await press('Allow camera access');
  return arrangement;
}

test('a capture takes the current time and, with permission, the position', async () => {
  const { readSpots } = await openViewfinder();
  await press('Add my location to photos');
  const startTimeMs = Date.now();

  await press('Take photo');
  await press('Use photo');
  await saveWithoutEditing();
  await waitForTripDetail();

  const [spot] = await readSpots();
  expect(spot).toMatchObject(LISBON);
  expect(Date.parse(spot.takenAt)).toBeGreaterThanOrEqual(startTimeMs);
});

test('without location permission, Describe asks for a location', async () => {
  await openViewfinder();

  await press('Take photo');
  await press('Use photo');
  await press('Apply');

  expect(await screen.findByText('This photo has no location')).toBeOnTheScreen();
});

test('flash and flip apply to a capture and to its retake', async () => {
  const { phone } = await openViewfinder();

  await press('Flash off');
  await press('Flip camera');
  await press('Take photo');
  await press('Retake');
  await press('Take photo');

  await screen.findByText('Use photo');
  expect(phone.camera.captures).toEqual(Array(2).fill({ facing: 'front', flashMode: 'auto' }));
});

test('closing with an unsaved capture asks first', async () => {
  await openViewfinder();
  await press('Take photo');
  await screen.findByText('Use photo');

  await press('Close');

  expect(await screen.findByText(/1 photo hasn’t been saved/)).toBeOnTheScreen();
});

describe('importing from the library with an unsaved capture', () => {
  async function continueWithLibraryPhoto() {
    await openViewfinder();
    await press('Take photo');
    await screen.findByText('Use photo');
    await press('Library', 'tab');
    await continueWithAllPhotos();
  }

  test('can return to the capture', async () => {
    await continueWithLibraryPhoto();

    await press('Back to my photo');

    expect(await screen.findByRole('button', { name: 'Use photo' })).toBeOnTheScreen();
  });

  test('starts once the capture is discarded', async () => {
    await continueWithLibraryPhoto();

    await press('Discard and continue');

    expect(await screen.findByText('Switch this trip to Lisbon time?')).toBeOnTheScreen();
  });
});

test('a camera that fails to start can be retried', async () => {
  const { phone } = await openCameraTab();
  phone.camera.isAvailable = false;
  await press('Allow camera access');
  await screen.findByText('The camera didn’t start');

  phone.camera.isAvailable = true;
  await press('Try again');

  expect(
    await screen.findByRole('button', { name: 'Take photo', disabled: false }),
  ).toBeOnTheScreen();
});

test('a full disk refuses the capture with a message', async () => {
  const { phone } = await openViewfinder();
  phone.files.setAvailableBytes(0);

  await press('Take photo');

  expect(await screen.findByText(/Your phone is out of storage/)).toBeOnTheScreen();
});
