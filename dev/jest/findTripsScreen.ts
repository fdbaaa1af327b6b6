import type { FakeLibraryPhoto } from '../fakes/photoLibrary';
import { buildStay } from '../testing/cameraRolls';
import { createDeferred } from '../testing/createDeferred';
import { readPhoneRecords } from '../testing/journalRecords';
import { BRISTOL, TOKYO } from '../testing/positions';
import { buildLibraryPhoto } from '../testing/testPhotos';
import { press, renderApp, screen } from './renderApp';
import { createSignedInPhone } from './testPhone';

/** Returns 20 weekly photos from Bristol, in 2023. */
export function buildHomePhotos(): FakeLibraryPhoto[] {
  return buildStay(BRISTOL, '2023-08-01', '2023-12-12', 7).map(({ createdAtMs }) =>
    buildLibraryPhoto({ position: BRISTOL }, { createdAtMs }),
  );
}

/** Returns 3 photos from 1 and 2 May 2024 in Tokyo. On the test phone's clock it was 30 April. */
export function buildTokyoPhotos(): FakeLibraryPhoto[] {
  return ['01T09:00', '01T18:00', '02T10:00'].map((dayAndTime) =>
    buildLibraryPhoto({ takenAt: `2024-05-${dayAndTime}:00+09:00`, position: TOKYO }),
  );
}

/** Creates a signed-in phone with `photos` in its library. `openFindTrips` starts the app. */
export async function arrangeLibrary(photos = [...buildHomePhotos(), ...buildTokyoPhotos()]) {
  const { phone, account, scope } = await createSignedInPhone();
  phone.photoLibrary.addPhotos(photos);
  return {
    phone,
    account,
    openFindTrips: () => renderApp(phone, '/find-trips'),
    readRecords: () => scope.database.read(readPhoneRecords),
  };
}

/** Suspends the calls of an adapter's method after the first `callCount`, until `resumeCalls`. */
export function suspendCalls(adapter, methodName: string, callCount: number) {
  const method = adapter[methodName];
  const { promise: resumed, resolve: resumeCalls } = createDeferred();
  const spy = jest.spyOn(adapter, methodName).mockImplementation(async (...parameters) => {
    if (spy.mock.calls.length > callCount) await resumed;
    return method(...parameters);
  });
  return { spy, resumeCalls };
}

export async function acceptTokyoProposal() {
  await press(/^Tokyo/);
  await press(/^Create trip with/);
}

export async function waitForTripMap() {
  await screen.findByRole('button', { name: 'Show the whole route' });
}
