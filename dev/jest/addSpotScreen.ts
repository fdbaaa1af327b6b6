import { userEvent } from 'expo-router/testing-library';

import { saveSpots } from '@/lib/database/spotRepository';
import { createTrip, type NewTrip } from '@/lib/journal/tripEdits';
import { loadTripJournal } from '@/lib/journal/tripJournal';

import type { FakeLibraryPhoto } from '../fakes/photoLibrary';
import { createServerTrip } from '../testing/serverTrips';
import { buildLibraryPhoto } from '../testing/testPhotos';
import { press, renderApp, screen } from './renderApp';
import { createSignedInPhone } from './testPhone';

export const LISBON = { lat: 38.7139, lon: -9.1394 };

/** Returns photos of Lisbon, one minute apart from 2024-05-01 10:00+01:00. */
export function buildLisbonPhotos(photoCount: number): FakeLibraryPhoto[] {
  return Array.from({ length: photoCount }, (_, index) => {
    const clockTime = new Date(Date.UTC(2024, 4, 1, 10, index)).toISOString().slice(0, 19);
    return buildLibraryPhoto(
      { takenAt: `${clockTime}+01:00`, position: LISBON },
      { fileName: `IMG_${index + 1}.JPG` },
    );
  });
}

/** Creates a phone with `photos` in its library and an empty trip. `openAddSpot` starts the app. */
export async function arrangeImport(photos: FakeLibraryPhoto[], tripFields?: Partial<NewTrip>) {
  const { phone, account, scope } = await createSignedInPhone();
  const trip = await createTrip(scope, {
    title: 'Lisbon Week',
    timeZone: 'Europe/Lisbon',
    ...tripFields,
  });
  phone.photoLibrary.addPhotos(photos);

  /** Inserts the rows as synced, so that the app uploads nothing for them. */
  async function addSpots(spotCount: number) {
    const [serverSpot] = (await createServerTrip(account, { spots: [{}] })).spots;
    const spots = Array.from({ length: spotCount }, () => ({
      ...serverSpot,
      id: crypto.randomUUID(),
      tripId: trip.id,
      libraryAssetId: crypto.randomUUID(),
      isUnsynced: false,
      geocodeAttemptCount: 0,
    }));
    await scope.database.write((transaction) => saveSpots(transaction, spots));
  }

  async function openAddSpot() {
    const app = renderApp(phone, `/trips/${trip.id}`);
    await press('Add Spot');
    return app;
  }

  async function readJournal() {
    return (await scope.database.read((reader) => loadTripJournal(reader, trip.id)))!;
  }

  async function readSpots() {
    return (await readJournal()).days.flatMap((day) => day.spots);
  }

  return { phone, account, scope, trip, addSpots, openAddSpot, readJournal, readSpots };
}

/** Selects every day of the library, oldest first, and continues to the Editor. */
export async function continueWithAllPhotos() {
  const buttons = await screen.findAllByRole('button', { name: /^Select day/ });
  for (const button of buttons.reverse()) await userEvent.press(button);
  await press(/^Continue with/);
}

/** Opens the Editor on the first of `photos`, all of which are selected. */
export async function startImport(photos: FakeLibraryPhoto[], tripFields?: Partial<NewTrip>) {
  const arrangement = await arrangeImport(photos, tripFields);
  const app = await arrangement.openAddSpot();
  await continueWithAllPhotos();
  return { ...arrangement, ...app };
}

export async function saveWithoutEditing() {
  await press(/without editing$/);
}

/** Waits until Trip Detail is the visible screen again. */
export async function waitForTripDetail() {
  await screen.findByRole('tab', { name: 'Timeline' });
}
