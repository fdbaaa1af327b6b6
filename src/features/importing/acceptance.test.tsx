import {
  arrangeImport,
  buildLisbonPhotos,
  LISBON,
  continueWithAllPhotos,
  saveWithoutEditing,
  startImport,
  waitForTripDetail,
} from '@dev/jest/addSpotScreen';
import { fillField, press, screen } from '@dev/jest/renderApp';
import { testServer } from '@dev/jest/testPhone';
import { buildLibraryPhoto } from '@dev/testing/testPhotos';
import { waitFor } from 'expo-router/testing-library';

test('acceptance 3: imported photos are grouped by day in time order', async () => {
  const times = ['2024-05-01T10:00:00', '2024-05-02T09:00:00', '2024-05-01T18:00:00'];
  await startImport(times.map((takenAt) => buildLibraryPhoto({ takenAt, position: LISBON })));

  await saveWithoutEditing();
  await waitForTripDetail();

  const listTimelineTexts = () =>
    screen.getAllByText(/^(Day \d –|\d\d:\d\d)/).map((element) => element.children.join(''));
  await waitFor(() =>
    expect(listTimelineTexts()).toEqual([
      'Day 1 – Wed 1 May',
      '10:00',
      '18:00',
      'Day 2 – Thu 2 May',
      '09:00',
    ]),
  );
});

test('acceptance 4: a spot added offline is Local, and reaches the web after reconnecting', async () => {
  const { phone, openAddSpot, readJournal } = await arrangeImport(buildLisbonPhotos(1), {
    visibility: 'unlisted',
  });
  phone.connectivity.setConnectionType('none');
  await openAddSpot();
  await continueWithAllPhotos();
  await press('Apply');
  await fillField('Description', 'Tram 28 in the rain');
  await press('Save');
  const findSpotRow = () => screen.findByRole('button', { name: /Tram 28 in the rain/ });
  expect(await findSpotRow()).toHaveTextContent(/Local/);

  phone.connectivity.setConnectionType('wifi');

  await waitFor(async () =>
    expect(await findSpotRow()).not.toHaveTextContent(/Local|Uploading|Not synced/),
  );
  const { shareSlug } = (await readJournal()).trip;
  const response = await fetch(`${testServer.apiUrl}/t/${shareSlug}`);
  expect(await response.text()).toContain('Tram 28 in the rain');
});

test('acceptance 5: a photo with GPS shows "Lisbon, Portugal"', async () => {
  const position = { lat: 38.7139, lon: -9.1394 };
  await startImport([buildLibraryPhoto({ takenAt: '2024-05-01T10:00:00', position })]);

  await saveWithoutEditing();
  await waitForTripDetail();

  expect(await screen.findByText('Lisbon, Portugal')).toBeOnTheScreen();
});

test('acceptance 6: a photo whose location is skipped is on the Timeline but not the map', async () => {
  await startImport([buildLibraryPhoto({ takenAt: '2024-05-01T10:00:00' })]);
  await press('Apply');
  await screen.findByText('This photo has no location');

  await press('Skip');
  await press('Save');
  await waitForTripDetail();

  expect(await screen.findByRole('button', { name: /10:00/ })).toHaveTextContent(/No location/);
  await press('Map', 'tab');
  expect(await screen.findByText('Add photos with location to see your route')).toBeOnTheScreen();
});

test('acceptance 12: a denied camera permission shows an explanation and a settings link', async () => {
  const { phone, openAddSpot } = await arrangeImport([]);
  phone.camera.permission.setStatus('denied');
  await openAddSpot();

  await press('Camera', 'tab');
  await press('Open Settings');

  expect(screen.getByText(/until you allow camera access in Settings/)).toBeOnTheScreen();
  expect(phone.sharing.openedUrls).toEqual(['app-settings:']);
});
