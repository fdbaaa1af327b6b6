import {
  arrangeImport,
  buildLisbonPhotos,
  continueWithAllPhotos,
  saveWithoutEditing,
  startImport,
  waitForTripDetail,
} from '@dev/jest/addSpotScreen';
import { press, renderApp, screen } from '@dev/jest/renderApp';
import { buildLibraryPhoto } from '@dev/testing/testPhotos';
import { AppState } from 'react-native';

function switchAppState(state) {
  for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (type === 'change') listener(state);
  }
}

/** Blocks the decoding of `photos`, and returns the function that unblocks it. */
function blockDecoding(phone, photos) {
  const { decodeImage } = phone.imageProcessor;
  let unblockDecoding;
  const unblocked = new Promise((resolve) => (unblockDecoding = resolve));
  phone.imageProcessor.decodeImage = async (uri) => {
    if (photos.some((photo) => photo.fileUri === uri)) await unblocked;
    return decodeImage(uri);
  };
  return unblockDecoding;
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('photo access', () => {
  async function openWithPermission(status, photos = buildLisbonPhotos(1)) {
    const { phone, openAddSpot } = await arrangeImport(photos);
    phone.photoLibrary.permission.setStatus(status);
    await openAddSpot();
    return phone;
  }

  test('is requested after an explanation', async () => {
    await openWithPermission('undetermined');

    await press('Allow photo access');

    expect(await screen.findByRole('checkbox', { name: /^Photo/ })).toBeOnTheScreen();
  });

  test('is checked again on returning from the settings', async () => {
    const phone = await openWithPermission('denied');
    await press('Open Settings');

    switchAppState('background');
    phone.photoLibrary.permission.setStatus('granted');
    switchAppState('active');

    expect(await screen.findByRole('checkbox', { name: /^Photo/ })).toBeOnTheScreen();
  });

  test('when limited, is extended by "Choose more"', async () => {
    await openWithPermission('limited');
    await screen.findByText('No photos here');

    await press('Choose more');

    expect(await screen.findByRole('checkbox', { name: /^Photo/ })).toBeOnTheScreen();
  });
});

test('a library that fails to load can be retried', async () => {
  const { phone, openAddSpot } = await arrangeImport(buildLisbonPhotos(1));
  jest.spyOn(phone.photoLibrary, 'listAssets').mockRejectedValueOnce(new Error('query failed'));
  await openAddSpot();

  await press('Try again');

  expect(await screen.findByRole('checkbox', { name: /^Photo/ })).toBeOnTheScreen();
});

test('closing the first Editor returns to the selection', async () => {
  await startImport(buildLisbonPhotos(2));
  await screen.findByRole('button', { name: 'Apply' });

  await press('Close');

  expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

describe('a photo that is in the trip', () => {
  async function reopenAfterImport() {
    const [firstPhoto, secondPhoto] = buildLisbonPhotos(2);
    const { phone, readSpots } = await startImport([firstPhoto]);
    await saveWithoutEditing();
    await waitForTripDetail();
    phone.photoLibrary.addPhotos([secondPhoto]);
    await press('Add Spot');
    await screen.findByText('Already added');
    return { readSpots };
  }

  test('is skipped by "Select day"', async () => {
    await reopenAfterImport();

    await press(/^Select day/);

    expect(await screen.findByText('Continue with 1 photo')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Already added/ })).not.toBeChecked();
  });

  test('makes a second spot on request', async () => {
    const { readSpots } = await reopenAfterImport();

    await press(/Already added/, 'checkbox');
    await press('Add again');
    await press('Continue with 1 photo');
    await saveWithoutEditing();
    await waitForTripDetail();

    expect(await readSpots()).toHaveLength(2);
  });
});

test('50 photos that raise every question are saved in 5 taps', async () => {
  const tokyoPhotos = Array.from({ length: 49 }, () =>
    buildLibraryPhoto({ takenAt: '2024-05-01T18:00:00+09:00' }),
  );
  const undatedPhoto = buildLibraryPhoto({}, { createdAtMs: tokyoPhotos[0].createdAtMs });
  const { openAddSpot, readSpots } = await arrangeImport([...tokyoPhotos, undatedPhoto]);
  await openAddSpot();
  await press(/^Select day/);

  await press('Continue with 50 photos');
  await press('Use Tokyo time');
  await press('Save all 50 without editing');
  await press('Use its neighbour’s time');
  await press('Skip');

  await waitForTripDetail();
  expect(await readSpots()).toHaveLength(50);
});

test('the 51st photo is not selected, with a message', async () => {
  const { openAddSpot } = await arrangeImport(buildLisbonPhotos(51));
  await openAddSpot();

  await press(/^Select day/);

  expect(await screen.findByText(/You can add 50 photos at a time/)).toBeOnTheScreen();
  expect(screen.getByText('Continue with 50 photos')).toBeOnTheScreen();
});

describe('the limit of 1,000 spots', () => {
  async function openWithSpotCount(spotCount) {
    const { phone, trip, addSpots } = await arrangeImport(buildLisbonPhotos(2));
    await addSpots(spotCount);
    renderApp(phone, `/trips/${trip.id}/add`);
  }

  test('limits the selection, with a message', async () => {
    await openWithSpotCount(999);

    await press(/^Select day/);

    expect(await screen.findByText(/room for only 1 more photo/)).toBeOnTheScreen();
    expect(screen.getByText('Continue with 1 photo')).toBeOnTheScreen();
  });

  test('replaces the picker once it is reached', async () => {
    await openWithSpotCount(1000);

    expect(await screen.findByText(/This trip is full/)).toBeOnTheScreen();
  });
});

test('an unreadable photo is named and the rest are saved', async () => {
  const fileUri = 'data:image/jpeg;base64,AAAAAAAA';
  const brokenPhoto = buildLibraryPhoto({}, { fileUri, fileName: 'BROKEN.JPG' });
  const { readSpots } = await startImport([brokenPhoto, ...buildLisbonPhotos(2)]);

  await saveWithoutEditing();

  expect(await screen.findByText('BROKEN.JPG')).toBeOnTheScreen();
  expect(await readSpots()).toHaveLength(2);
});

describe('an iCloud photo while offline', () => {
  async function importWithoutCloud() {
    const [localPhoto, cloudPhoto] = buildLisbonPhotos(2);
    const arrangement = await arrangeImport([localPhoto, { ...cloudPhoto, isInCloud: true }]);
    arrangement.phone.connectivity.setConnectionType('none');
    arrangement.phone.photoLibrary.isCloudReachable = false;
    await arrangement.openAddSpot();
    await continueWithAllPhotos();
    await saveWithoutEditing();
    await screen.findByText('1 photo couldn’t be added');
    return arrangement;
  }

  test('gets a message, and the rest are saved', async () => {
    const { readSpots } = await importWithoutCloud();

    expect(screen.getByText(/This photo is in iCloud/)).toBeOnTheScreen();
    expect(await readSpots()).toHaveLength(1);
  });

  test('can be retried', async () => {
    const { phone, readSpots } = await importWithoutCloud();
    phone.photoLibrary.isCloudReachable = true;

    await press('Try again');
    await saveWithoutEditing();

    await waitForTripDetail();
    expect(await readSpots()).toHaveLength(2);
  });
});

describe('a disk that fills up', () => {
  async function importUntilDiskIsFull() {
    const arrangement = await startImport(buildLisbonPhotos(3));
    await screen.findByRole('button', { name: 'Apply' });
    const getAvailableBytes = jest.spyOn(arrangement.phone.files, 'getAvailableBytes');
    getAvailableBytes.mockReturnValueOnce(1e9).mockReturnValue(0);
    await saveWithoutEditing();
    await screen.findByText('2 photos couldn’t be added');
    return { ...arrangement, freeDiskSpace: () => getAvailableBytes.mockRestore() };
  }

  test('gets a message, and the earlier photo stays saved', async () => {
    const { readSpots } = await importUntilDiskIsFull();

    expect(screen.getAllByText(/Your phone is out of storage/)).toHaveLength(2);
    expect(await readSpots()).toHaveLength(1);
  });

  test('can be retried without duplicates', async () => {
    const { freeDiskSpace, readSpots } = await importUntilDiskIsFull();
    freeDiskSpace();

    await press('Try again');

    await waitForTripDetail();
    expect(await readSpots()).toHaveLength(3);
  });
});

describe('midway through saving', () => {
  async function saveFirstThreeOfSix() {
    const photos = buildLisbonPhotos(6);
    const arrangement = await startImport(photos);
    const unblockDecoding = blockDecoding(arrangement.phone, photos.slice(3));
    await saveWithoutEditing();
    await screen.findByText('3 of 6');
    return { ...arrangement, unblockDecoding };
  }

  test('killing the app keeps the saved spots', async () => {
    const { phone, stopApp } = await saveFirstThreeOfSix();

    await stopApp();
    renderApp(phone);

    expect(await screen.findByText(/3 spots/)).toBeOnTheScreen();
  });

  test('Stop returns to the photos that have not been started', async () => {
    const { unblockDecoding } = await saveFirstThreeOfSix();

    await press('Stop');
    unblockDecoding();

    expect(await screen.findByText('Edit · 6 of 6')).toBeOnTheScreen();
  });
});
