import { buildLargeCameraRoll, buildScannedAsset, buildStay } from '@dev/testing/cameraRolls';
import {
  BANGKOK,
  BATH,
  BRISTOL,
  EDINBURGH,
  LISBON,
  LONDON,
  SIEM_REAP,
  SINGAPORE,
  TOKYO,
} from '@dev/testing/positions';

import { detectTrips } from './detectTrips';

/** Photos at home for all of 2024, except in May. */
const HOME_ASSETS = [
  ...buildStay(BRISTOL, '2024-01-01', '2024-04-30', 3),
  ...buildStay(BRISTOL, '2024-06-01', '2024-12-31', 3),
];

function formatUtcDate({ createdAtMs }) {
  return new Date(createdAtMs).toISOString().slice(0, 10);
}

function detectDateRanges(...assetLists) {
  return detectTrips(assetLists.flat()).map(({ assets }) => [
    formatUtcDate(assets[0]),
    formatUtcDate(assets.at(-1)),
  ]);
}

test('finds a weekend away', () => {
  const weekend = buildStay(LONDON, '2024-05-11', '2024-05-12');

  expect(detectDateRanges(HOME_ASSETS, weekend)).toEqual([['2024-05-11', '2024-05-12']]);
});

test('keeps three weeks in three countries together across photo-free days', () => {
  const ranges = detectDateRanges(
    HOME_ASSETS,
    buildStay(BANGKOK, '2024-05-04', '2024-05-08', 2),
    buildStay(SIEM_REAP, '2024-05-14', '2024-05-17'),
    buildStay(SINGAPORE, '2024-05-21', '2024-05-24', 3),
  );

  expect(ranges).toEqual([['2024-05-04', '2024-05-24']]);
});

test('separates two consecutive weekends with no photo between them', () => {
  const ranges = detectDateRanges(
    HOME_ASSETS,
    buildStay(LONDON, '2024-05-11', '2024-05-12'),
    buildStay(LONDON, '2024-05-17', '2024-05-19'),
  );

  expect(ranges).toHaveLength(2);
});

test('separates two trips with a day at home between them', () => {
  const ranges = detectDateRanges(
    HOME_ASSETS,
    buildStay(LISBON, '2024-05-04', '2024-05-06'),
    buildStay(BRISTOL, '2024-05-07', '2024-05-07'),
    buildStay(EDINBURGH, '2024-05-08', '2024-05-10'),
  );

  expect(ranges).toHaveLength(2);
});

describe('a daily commute is no trip', () => {
  test('to the next town', () => {
    expect(detectDateRanges(HOME_ASSETS, buildStay(BATH, '2024-05-06', '2024-05-10'))).toEqual([]);
  });

  test('to a distant city, with photos at home each evening', () => {
    const commute = ['06', '07', '08', '09', '10'].flatMap((day) => [
      buildScannedAsset(`2024-05-${day}T12:00Z`, LONDON),
      buildScannedAsset(`2024-05-${day}T20:00Z`, BRISTOL),
    ]);

    expect(detectDateRanges(HOME_ASSETS, commute)).toEqual([]);
  });

  test('to a distant city for months, with few photos at home', () => {
    const ranges = detectDateRanges(
      buildStay(BRISTOL, '2024-01-07', '2024-12-29', 7),
      buildStay(LONDON, '2024-03-04', '2024-08-30'),
    );

    expect(ranges).toEqual([]);
  });
});

describe('after a house move', () => {
  const moveAssets = [
    ...buildStay(BRISTOL, '2022-01-01', '2024-02-28', 5),
    ...buildStay(EDINBURGH, '2024-03-01', '2024-09-30', 5),
  ];

  test('neither home is a trip', () => {
    expect(detectDateRanges(moveAssets)).toEqual([]);
  });

  test('a visit to the old home is a trip', () => {
    const visit = buildStay(BRISTOL, '2024-07-06', '2024-07-07');

    expect(detectDateRanges(moveAssets, visit)).toEqual([['2024-07-06', '2024-07-07']]);
  });
});

test('finds nothing in a library with no GPS', () => {
  expect(detectTrips(buildStay(null, '2024-01-01', '2024-12-31'))).toEqual([]);
});

test('an evening out that ends after midnight is no trip', () => {
  const evening = [
    buildScannedAsset('2024-05-11T20:00+01:00', LONDON),
    buildScannedAsset('2024-05-12T01:30+01:00', LONDON),
  ];

  expect(detectDateRanges(HOME_ASSETS, evening)).toEqual([]);
});

test('a holiday with more photo days than home is still the trip', () => {
  const ranges = detectDateRanges(
    buildStay(BRISTOL, '2024-01-01', '2024-04-30', 40),
    buildStay(LISBON, '2024-05-04', '2024-05-13'),
  );

  expect(ranges).toEqual([['2024-05-04', '2024-05-13']]);
});

test('omits a photo shared from home without splitting the trip', () => {
  const stay = buildStay(TOKYO, '2024-05-04', '2024-05-10');
  const sharedAsset = buildScannedAsset('2024-05-07T18:00Z', BRISTOL);

  const trips = detectTrips([...HOME_ASSETS, ...stay, sharedAsset]);

  expect(trips.map((trip) => trip.assets)).toEqual([stay]);
});

test('includes photos without a position only from the time of the trip', () => {
  const [trip] = detectTrips([
    ...HOME_ASSETS,
    ...buildStay(LISBON, '2024-05-04', '2024-05-06'),
    ...['2024-05-03T12:00Z', '2024-05-05T18:00Z', '2024-05-06T13:00Z'].map((takenAt) =>
      buildScannedAsset(takenAt),
    ),
  ]);

  const unlocatedIds = trip.assets.filter(({ position }) => !position).map(({ id }) => id);
  expect(unlocatedIds).toEqual(['2024-05-05T18:00Z', '2024-05-06T13:00Z']);
});

test('takes the time zone in which most nights were spent', () => {
  const [trip] = detectTrips([
    ...HOME_ASSETS,
    ...buildStay(LONDON, '2024-05-03', '2024-05-03'),
    ...buildStay(TOKYO, '2024-05-04', '2024-05-08'),
    ...buildStay(SINGAPORE, '2024-05-09', '2024-05-11'),
  ]);

  expect(trip.timeZone).toBe('Asia/Tokyo');
});

test('finds the 50 trips among 50,000 photos', () => {
  expect(detectTrips(buildLargeCameraRoll())).toHaveLength(50);
});
