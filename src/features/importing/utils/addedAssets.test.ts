import { createAddedAssetPredicate } from './addedAssets';

const SPOT_TIME = { takenAt: '2024-05-01T09:00:00Z', utcOffsetMinutes: 60 };
const ASSET = { id: 'asset-2', createdAtMs: Date.parse('2024-05-01T09:00:00.400Z') };

test('a spot pulled from the server is recognised by its time', () => {
  const isAssetAdded = createAddedAssetPredicate([{ ...SPOT_TIME, libraryAssetId: null }]);

  expect(isAssetAdded(ASSET)).toBe(true);
});

test('another photo from the same second as an imported one is not added', () => {
  const isAssetAdded = createAddedAssetPredicate([{ ...SPOT_TIME, libraryAssetId: 'asset-1' }]);

  expect(isAssetAdded(ASSET)).toBe(false);
});
