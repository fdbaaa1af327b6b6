import { createPhone, testServer } from '@dev/jest/testPhone';
import { installDeviceClocks } from '@dev/testing/syncSimulation/clockFaults';
import { getGroupValue } from '@dev/testing/syncSimulation/model';
import { runSimulation } from '@dev/testing/syncSimulation/runSimulation';
import { stepsArbitrary } from '@dev/testing/syncSimulation/steps';
import { signInTestAccount } from '@dev/testing/testAccount';
import fc from 'fast-check';

import { getMediaKeys } from '@/lib/database/uploadRepository';
import { getPhotoPath } from '@/lib/photos/photoFiles';
import { deleteUserData } from '@/lib/session/userScope';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

const sortById = (records) => [...records].sort((left, right) => left.id.localeCompare(right.id));

async function expectPhonesToEqualServer({ phones, server }) {
  const markSynced = (record) => ({ ...record, isUnsynced: false });
  for (const phone of phones) {
    expect(await phone.runAction(async (scope) => scope.outbox.store.getState().items)).toEqual([]);
    expect(sortById(phone.records.trips)).toMatchObject(sortById(server.trips).map(markSynced));
    expect(sortById(phone.records.spots)).toMatchObject(sortById(server.spots).map(markSynced));
    expect(phone.device.crashReporter.recordedErrors).toEqual([]);
  }
}

function expectNoLostDuplicatedOrResurrectedRecord({ model, server }) {
  const tripIds = server.trips.map((trip) => trip.id);
  const userCreatedTripIds = tripIds.filter((tripId) => model.isUserCreatedTrip(tripId));

  expect(tripIds.filter((tripId) => model.isDeleted(tripId))).toEqual([]);
  expect(userCreatedTripIds.sort()).toEqual(model.listExpectedTripIds().sort());
  expect(server.spots.map((spot) => spot.id).sort()).toEqual(model.listExpectedSpotIds().sort());
  expect(server.spots.filter((spot) => !model.isInExpectedTrip(spot))).toEqual([]);
}

function expectWinningEdits({ model, server }) {
  for (const record of [...server.trips, ...server.spots]) {
    for (const group of Object.keys(record.updatedAtByGroup)) {
      const winningValues = model.listWinningValues(record.id, group);
      // Only a recovered trip has groups that no user has set.
      if (winningValues.length > 0) expect(winningValues).toContain(getGroupValue(record, group));
    }
  }
}

async function expectNoLostPhoto({ phones, server }, account) {
  for (const key of server.spots.flatMap(getMediaKeys)) {
    const { response } = await account.api.GET('/media/{key}', {
      params: { path: { key } },
      parseAs: 'arrayBuffer',
    });
    const path = getPhotoPath(account.user.id, key, 'full');

    expect(response.status).toBe(200);
    expect(phones.flatMap((phone) => phone.device.files.listPaths())).toContain(path);
  }
}

const convergenceProperty = fc.asyncProperty(stepsArbitrary, async (steps) => {
  const account = await signInTestAccount(testServer);
  const devices = [createPhone(), createPhone()];

  const outcome = await runSimulation(account, devices, steps);

  await expectPhonesToEqualServer(outcome);
  expectNoLostDuplicatedOrResurrectedRecord(outcome);
  expectWinningEdits(outcome);
  await expectNoLostPhoto(outcome, account);
  // sql.js frees a database's memory only when it is deleted.
  for (const device of devices) await deleteUserData(device, account.user.id);
});

afterAll(installDeviceClocks());

// Request timing is not seeded, so shrinking a failure would not be reliable.
test.concurrent.each(SEEDS)('two phones and the server converge under faults (seed %i)', (seed) =>
  fc.assert(convergenceProperty, {
    seed,
    numRuns: 1,
    unbiased: true,
    endOnFailure: true,
    includeErrorInReport: true,
  }),
);
