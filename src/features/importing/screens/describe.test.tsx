import {
  arrangeImport,
  buildLisbonPhotos,
  LISBON,
  saveWithoutEditing,
  startImport,
  waitForTripDetail,
} from '@dev/jest/addSpotScreen';
import { fillField, press, screen } from '@dev/jest/renderApp';
import { buildLibraryPhoto } from '@dev/testing/testPhotos';

const TOKYO = { lat: 35.6812, lon: 139.7671 };
const PORTO = { lat: 41.1496, lon: -8.611 };

async function openDescribe(photos, tripFields) {
  const arrangement = await startImport(photos, tripFields);
  await press('Apply');
  await screen.findByLabelText('Description');
  return arrangement;
}

async function finishImport(buttonName) {
  await press(buttonName);
  await waitForTripDetail();
}

describe('Describe', () => {
  test('"Next photo" commits the photo and opens the next in the Editor', async () => {
    const { readSpots } = await openDescribe(buildLisbonPhotos(2));

    await fillField('Description', ' Lost in Alfama ');
    await press('Next photo');

    await screen.findByText('Edit · 2 of 2');
    expect(await readSpots()).toMatchObject([{ description: 'Lost in Alfama' }]);
  });

  test('changing a saved photo updates its spot', async () => {
    const { readSpots } = await openDescribe(buildLisbonPhotos(2));
    await press('Next photo');
    await press('Apply');

    await press('Photo 1, saved');
    await fillField('Description', 'Corrected');
    await finishImport('Save all');

    expect(await readSpots()).toMatchObject([{ description: 'Corrected' }, { description: '' }]);
  });

  test('an edit is saved beside the original', async () => {
    const { readSpots } = await startImport(buildLisbonPhotos(1));

    await press('Mono', 'radio');
    await press('Apply');
    await finishImport('Save');

    const [spot] = await readSpots();
    expect(spot).toMatchObject({
      editRecipe: { filter: 'mono' },
      editedMediaKey: expect.any(String),
    });
    expect(spot.editedMediaKey).not.toBe(spot.originalMediaKey);
  });

  test('"Save all" in the Editor applies the edit on the screen to that photo only', async () => {
    const { readSpots } = await startImport(buildLisbonPhotos(2));

    await press('Mono', 'radio');
    await finishImport('Save all 2, keep edits');

    expect(await readSpots()).toMatchObject([
      { editRecipe: { filter: 'mono' }, editedMediaKey: expect.any(String) },
      { editRecipe: null },
    ]);
  });

  test('applying no change over an earlier edit asks first', async () => {
    await startImport(buildLisbonPhotos(1));
    await press('Mono', 'radio');
    await press('Apply');

    await press('Edit');
    await press('Apply');

    expect(await screen.findByText('Go back to the original?')).toBeOnTheScreen();
  });

  test('"Done" after a failed save asks before it drops a description', async () => {
    const { phone } = await openDescribe(buildLisbonPhotos(2));
    await fillField('Description', 'Lost in Alfama');
    phone.files.setAvailableBytes(0);
    await press('Save all');

    await press('Done');

    expect(await screen.findByText('Discard what wasn’t added?')).toBeOnTheScreen();
    await finishImport('Discard');
  });

  test('"Save all" returns to a description that is too long', async () => {
    await openDescribe(buildLisbonPhotos(2));
    await fillField('Description', 'a'.repeat(1001));
    await press('Photo 2');
    await screen.findByText('Describe · 2 of 2');

    await press('Save all');

    expect(await screen.findByText('Use 1,000 characters or fewer.')).toBeOnTheScreen();
  });

  test('a photo can be left out', async () => {
    const photos = buildLisbonPhotos(2);
    const { readSpots } = await openDescribe(photos);

    await press('Leave this photo out');
    await press('Leave out');
    await finishImport('Save without editing');

    expect(await readSpots()).toMatchObject([{ libraryAssetId: photos[1].id }]);
  });

  test('leaving asks first', async () => {
    const { readSpots } = await openDescribe(buildLisbonPhotos(2));

    await press('Back');
    await screen.findByText(/2 photos haven’t been saved/);
    await finishImport('Discard');

    expect(await readSpots()).toEqual([]);
  });
});

describe('a photo without GPS', () => {
  function buildPhotos(clockTimesWithoutGps) {
    return [
      ...clockTimesWithoutGps.map((time) =>
        buildLibraryPhoto({ takenAt: `2024-05-01T${time}:00+01:00` }),
      ),
      buildLibraryPhoto({ takenAt: '2024-05-01T10:00:00+01:00', position: LISBON }),
      buildLibraryPhoto({ takenAt: '2024-05-01T18:00:00+01:00', position: PORTO }),
    ];
  }

  test('is offered the position of a photo 3 hours later', async () => {
    await openDescribe(buildPhotos(['07:00']));

    await press('Near Lisbon');

    expect(await screen.findByRole('button', { name: 'Lisbon, Portugal' })).toBeOnTheScreen();
  });

  test('is offered no position from further away in time', async () => {
    await openDescribe(buildPhotos(['06:59']));

    expect(screen.getByText('This photo has no location')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Near/ })).toBeNull();
  });

  test('can take the position of the device', async () => {
    const { phone, readSpots } = await openDescribe(buildPhotos(['07:00']));
    phone.location.setPosition(TOKYO);

    await press('I’m here');
    await screen.findByText(/Japan/);
    await finishImport('Save all');

    expect((await readSpots())[0]).toMatchObject(TOKYO);
  });

  test('is asked about by "Next photo", without the other photos', async () => {
    const { readSpots } = await openDescribe(buildPhotos(['07:00', '08:00']));

    await press('Next photo');
    await screen.findByText('1 photo has no location');
    await press('Skip');

    await screen.findByText('Edit · 2 of 4');
    expect(await readSpots()).toMatchObject([{ lat: null }]);
  });

  test('takes the position of its own nearest photo in "Save all"', async () => {
    const { readSpots } = await startImport(buildPhotos(['09:00', '19:00', '23:00']));
    await saveWithoutEditing();
    await screen.findByText('3 photos have no location');

    await finishImport('Use the nearest photo’s location');

    const [lisbonLat, portoLat] = [LISBON, PORTO].map(({ lat }) => expect.closeTo(lat));
    const latitudes = (await readSpots()).map((spot) => spot.lat);
    expect(latitudes).toEqual([lisbonLat, lisbonLat, portoLat, portoLat, null]);
  });
});

describe('times', () => {
  test('a zeroed date becomes the import time, with a notice', async () => {
    const startTimeMs = Date.now();
    const photo = buildLibraryPhoto({ takenAt: '0000-00-00T00:00:00', position: LISBON });
    const { readSpots } = await openDescribe([photo]);

    expect(screen.getByText(/has no date.*You can change it/)).toBeOnTheScreen();
    await press('Save');
    await finishImport('Keep this date');

    expect(Date.parse((await readSpots())[0].takenAt)).toBeGreaterThanOrEqual(startTimeMs);
  });

  test('an undated photo takes the time of its neighbour with one tap', async () => {
    const photos = [buildLibraryPhoto({ position: LISBON }), ...buildLisbonPhotos(1)];
    const { readJournal } = await openDescribe(photos);

    await press('Use Wed 1 May 2024, 10:00');
    await finishImport('Save all');

    expect((await readJournal()).endDate).toBe('2024-05-01');
  });

  test.each([
    ['Use its neighbour’s time', '2024-05-01'],
    ['Keep this date', '2050-01-01'],
  ])('"Save all" points out 2050, and "%s" ends the trip on %s', async (answer, endDate) => {
    const futurePhoto = buildLibraryPhoto({ takenAt: '2050-01-01T12:00:00', position: LISBON });
    const { readJournal } = await startImport([...buildLisbonPhotos(2), futurePhoto]);
    await saveWithoutEditing();
    await screen.findByText('Sat 1 Jan 2050, 12:00');

    await finishImport(answer);

    expect((await readJournal()).endDate).toBe(endDate);
  });
});

describe('photos from Tokyo on a phone in New York', () => {
  const tokyoPhotos = ['2024-05-01T09:00:00', '2024-05-01T18:00:00'].map((takenAt) =>
    buildLibraryPhoto({ takenAt, position: TOKYO }),
  );
  const defaultZone = { timeZone: 'America/New_York', isTimeZoneChosen: false };

  test('switch the default zone of a new trip, and make one day', async () => {
    const { readJournal } = await startImport(tokyoPhotos, defaultZone);

    await saveWithoutEditing();

    await screen.findByText(/This trip now uses Tokyo time/);
    await waitForTripDetail();
    expect((await readJournal()).days.map((day) => day.date)).toEqual(['2024-05-01']);
  });

  test('leave the zone if the import is discarded', async () => {
    const { readJournal } = await openDescribe(tokyoPhotos, defaultZone);

    await press('Back');
    await finishImport('Discard');

    expect((await readJournal()).trip.timeZone).toBe('America/New_York');
  });

  test('only offer their zone to a trip that has spots', async () => {
    const { addSpots, openAddSpot } = await arrangeImport(tokyoPhotos.slice(1), defaultZone);
    await addSpots(1);
    await openAddSpot();

    await press(/^Select day/);
    await press('Continue with 1 photo');

    expect(await screen.findByText('Switch this trip to Tokyo time?')).toBeOnTheScreen();
  });

  test.each([
    ['Use Tokyo time', 'Asia/Tokyo'],
    ['Keep Lisbon time', 'Europe/Lisbon'],
  ])('offer to replace a chosen zone, and "%s" gives %s', async (answer, timeZone) => {
    const { readJournal } = await startImport(tokyoPhotos);

    await press(answer);
    await finishImport('Save all 2 without editing');

    expect((await readJournal()).trip.timeZone).toBe(timeZone);
  });
});
