import { buildScannedAsset } from '@dev/testing/cameraRolls';

import { DAY_MS, MINUTE_MS } from '@/lib/time/timeZones';

import { preselectAssets } from './preselection';

function buildDay({ dayIndex = 0, assetCount, intervalMs = 10 * MINUTE_MS }) {
  const startMs = Date.parse('2024-05-01T08:00Z') + dayIndex * DAY_MS;
  const assets = Array.from({ length: assetCount }, (_, index) =>
    buildScannedAsset(new Date(startMs + index * intervalMs).toISOString()),
  );
  return { date: assets[0].id.slice(0, 10), assets };
}

test('spreads 8 photos over a busy day', () => {
  const day = buildDay({ assetCount: 80 });

  const indexes = preselectAssets([day]).map((asset) => day.assets.indexOf(asset));

  expect(indexes).toEqual([5, 15, 25, 35, 45, 55, 65, 75]);
});

test('keeps the only photo of a quiet day', () => {
  const quietDay = buildDay({ dayIndex: 1, assetCount: 1 });

  expect(preselectAssets([buildDay({ assetCount: 80 }), quietDay])).toContain(quietDay.assets[0]);
});

test('keeps one photo of a burst', () => {
  expect(preselectAssets([buildDay({ assetCount: 30, intervalMs: 500 })])).toHaveLength(1);
});

test.each(['IMG_0002.PNG', 'Screenshot_20240501-090000.jpg'])('skips %s', (fileName) => {
  const { date, assets } = buildDay({ assetCount: 2 });
  const [photo, screenshot] = assets;

  expect(preselectAssets([{ date, assets: [photo, { ...screenshot, fileName }] }])).toEqual([
    photo,
  ]);
});

test('keeps a 200-day trip within the limit of 1,000 spots', () => {
  const days = Array.from({ length: 200 }, (_, dayIndex) => buildDay({ dayIndex, assetCount: 10 }));

  expect(preselectAssets(days)).toHaveLength(1000);
});
