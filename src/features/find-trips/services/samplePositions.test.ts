import { buildLargeCameraRoll, buildScannedAsset } from '@dev/testing/cameraRolls';
import { LISBON } from '@dev/testing/positions';

import { detectTrips } from '../utils/detectTrips';
import { samplePositions } from './samplePositions';

const largeRoll = buildLargeCameraRoll();

async function sampleRoll(assets, options = {}) {
  const positionsById = new Map(assets.map(({ id, position }) => [id, position]));
  let readCount = 0;
  const sampledAssets = await samplePositions(assets, {
    async readPosition(assetId) {
      readCount += 1;
      return positionsById.get(assetId);
    },
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...options,
  });
  return { sampledAssets, readCount };
}

function summarizeTrips(assets) {
  return detectTrips(assets).map((trip) => [trip.assets[0].id, trip.assets.length, trip.timeZone]);
}

test('the sample gives the same trips as all 50,000 positions', async () => {
  const { sampledAssets } = await sampleRoll(largeRoll);

  expect(summarizeTrips(sampledAssets)).toEqual(summarizeTrips(largeRoll));
});

test('reads fewer than 4,000 of 50,000 positions', async () => {
  const { readCount } = await sampleRoll(largeRoll);

  expect(readCount).toBeLessThan(4000);
});

test('reads 4 positions a day in a library with no GPS', async () => {
  const { readCount } = await sampleRoll(largeRoll.map((asset) => ({ ...asset, position: null })));

  expect(readCount).toBe(4 * 2500);
});

test('reads the first photo of a library, which can begin with a trip', async () => {
  const assets = ['10', '12', '14', '16', '18', '20'].map((hour) =>
    buildScannedAsset(`2024-05-01T${hour}:00Z`, LISBON),
  );

  const { sampledAssets } = await sampleRoll(assets);

  expect(sampledAssets[0].position).toEqual(LISBON);
});

test('starts no further batch after the signal aborts', async () => {
  const controller = new AbortController();

  const { readCount } = await sampleRoll(largeRoll, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(readCount).toBeLessThan(32);
});
