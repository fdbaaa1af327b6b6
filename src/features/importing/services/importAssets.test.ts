import { arrangeImport, buildLisbonPhotos, LISBON } from '@dev/jest/addSpotScreen';
import { buildRotatedHeicUri } from '@dev/testing/testHeic';
import { buildExifJpegUri, buildLibraryPhoto } from '@dev/testing/testPhotos';

import { importAssets } from './importAssets';

const PORTO = { lat: 41.1496, lon: -8.611 };

async function arrangeAssets(photos, tripFields) {
  const arrangement = await arrangeImport(photos, tripFields);
  const { scope, trip } = arrangement;
  return { ...arrangement, runImport: (options) => importAssets(scope, trip.id, photos, options) };
}

function listFailures({ failures }) {
  return failures.map(({ asset, error }) => [asset.fileName, error.code]);
}

test('a floating 10:00 precedes 10:30+01:00 in Berlin in winter', async () => {
  const phonePhoto = buildLibraryPhoto({ takenAt: '2024-01-15T10:30:00+01:00' });
  const cameraPhoto = buildLibraryPhoto({ takenAt: '2024-01-15T10:00:00' });
  const { runImport, readSpots } = await arrangeAssets([phonePhoto, cameraPhoto], {
    timeZone: 'Europe/Berlin',
  });

  await runImport();

  const assetIds = (await readSpots()).map((spot) => spot.libraryAssetId);
  expect(assetIds).toEqual([cameraPhoto.id, phonePhoto.id]);
});

test('photos on both sides of a clock change in Lisbon are Day 1 and Day 3', async () => {
  const { runImport, readJournal } = await arrangeAssets(
    ['2024-03-30T23:30:00', '2024-04-01T00:30:00'].map((takenAt) =>
      buildLibraryPhoto({ takenAt, position: LISBON }),
    ),
  );

  await runImport();

  expect((await readJournal()).days.map((day) => day.dayIndex)).toEqual([1, 3]);
});

test.each([
  ['0,0', { position: { lat: 0, lon: 0 } }],
  ['rationals of 0/0', { gpsRationals: Array(3).fill([0, 0]) }],
])('a photo with %s between two cities has no location', async (_, gpsOptions) => {
  const { runImport, readSpots } = await arrangeAssets([
    buildLibraryPhoto({ takenAt: '2024-05-01T10:00:00', position: LISBON }),
    buildLibraryPhoto({ takenAt: '2024-05-01T12:00:00', ...gpsOptions }),
    buildLibraryPhoto({ takenAt: '2024-05-01T14:00:00', position: PORTO }),
  ]);

  await runImport();

  const latitudes = (await readSpots()).map((spot) => spot.lat);
  expect(latitudes).toEqual([expect.closeTo(LISBON.lat), null, expect.closeTo(PORTO.lat)]);
});

test('a position that only the library has is kept', async () => {
  const photo = buildLibraryPhoto({ takenAt: '2024-05-01T10:00:00' }, { position: PORTO });
  const { runImport, readSpots } = await arrangeAssets([photo]);

  await runImport();

  expect(await readSpots()).toMatchObject([{ ...PORTO, utcOffsetMinutes: 60 }]);
});

test('4032×3024 with orientation 6 is recorded as 1536×2048', async () => {
  const photo = buildLibraryPhoto({ size: { width: 4032, height: 3024 }, orientation: 6 });
  const { runImport, readSpots } = await arrangeAssets([photo]);

  await runImport();

  expect(await readSpots()).toMatchObject([{ width: 1536, height: 2048 }]);
});

test('a rotated HEIC keeps the orientation of its decoder, its time and its position', async () => {
  const takenAt = '2024-05-01T10:00:00+01:00';
  const fileUri = buildRotatedHeicUri({ takenAt, position: LISBON, orientation: 6 });
  const { phone, runImport, readSpots } = await arrangeAssets([buildLibraryPhoto({}, { fileUri })]);
  // The fake cannot decode HEVC. A phone's decoder returns the upright bitmap.
  const uprightUri = buildExifJpegUri({ size: { width: 48, height: 64 } });
  const uprightImage = await phone.imageProcessor.decodeImage(uprightUri);
  jest.spyOn(phone.imageProcessor, 'decodeImage').mockResolvedValue(uprightImage);
  const saveJpeg = jest.spyOn(uprightImage, 'saveJpeg');

  await runImport();

  expect(saveJpeg.mock.calls[0][0]).toEqual({ resize: { width: 48, height: 64 } });
  expect(await readSpots()).toMatchObject([
    { width: 48, height: 64, takenAt: '2024-05-01T09:00:00.000Z', lon: expect.closeTo(LISBON.lon) },
  ]);
});

test('an undated photo takes the time of its neighbour', async () => {
  const { runImport, readSpots } = await arrangeAssets([
    ...buildLisbonPhotos(1),
    buildLibraryPhoto(),
  ]);

  await runImport();

  const times = (await readSpots()).map((spot) => spot.takenAt);
  expect(times).toEqual(Array(2).fill('2024-05-01T09:00:00.000Z'));
});

test('more than 50 photos report one continuous progress', async () => {
  const { runImport } = await arrangeAssets(buildLisbonPhotos(52));
  const reports = [];

  await runImport({ onProgress: (progress) => reports.push(progress) });

  const completedCounts = new Set(reports.map((report) => report.completedCount));
  expect([...completedCounts]).toEqual(Array.from({ length: 53 }, (_, index) => index));
  expect(reports.at(-1)).toEqual({ readCount: 52, completedCount: 52, totalCount: 52 });
});

test('reading reports progress before the first photo is saved', async () => {
  const { runImport } = await arrangeAssets(buildLisbonPhotos(3));
  const onProgress = jest.fn();

  await runImport({ onProgress });

  expect(onProgress).toHaveBeenNthCalledWith(1, { readCount: 1, completedCount: 0, totalCount: 3 });
});

test('a format that only the phone decodes is imported without metadata', async () => {
  const fileUri = `data:image/bmp;base64,${btoa('BM'.padEnd(64, '\0'))}`;
  const { phone, runImport, readSpots } = await arrangeAssets([buildLibraryPhoto({}, { fileUri })]);
  // The fake cannot decode BMP.
  const { decodeImage } = phone.imageProcessor;
  phone.imageProcessor.decodeImage = () => decodeImage(buildExifJpegUri({}));

  await runImport();

  expect(await readSpots()).toMatchObject([{ lat: null }]);
});

test('at most 2 photos are decoded at a time', async () => {
  const { phone, runImport } = await arrangeAssets(buildLisbonPhotos(8));
  const { decodeImage } = phone.imageProcessor;
  const openImages = new Set();
  let maxOpenCount = 0;
  phone.imageProcessor.decodeImage = async (uri) => {
    const image = await decodeImage(uri);
    maxOpenCount = Math.max(maxOpenCount, openImages.add(image).size);
    return { ...image, release: () => openImages.delete(image) };
  };

  await runImport();

  expect([1, 2]).toContain(maxOpenCount);
});

test('aborting keeps the saved spots and starts no others', async () => {
  const { runImport, readSpots } = await arrangeAssets(buildLisbonPhotos(8));
  const abortController = new AbortController();

  await runImport({
    signal: abortController.signal,
    onProgress: ({ completedCount }) => completedCount > 0 && abortController.abort(),
  });

  expect(await readSpots()).toHaveLength(2);
});

test('a photo with metadata but no pixels fails alone', async () => {
  const fileUri = buildRotatedHeicUri({ takenAt: '2024-05-01T10:00:00' });
  const brokenPhoto = buildLibraryPhoto({}, { fileUri, fileName: 'BROKEN.HEIC' });
  const { runImport } = await arrangeAssets([brokenPhoto, ...buildLisbonPhotos(2)]);

  const result = await runImport();

  expect(result.savedCount).toBe(2);
  expect(listFailures(result)).toEqual([['BROKEN.HEIC', 'photo_unreadable']]);
});

test('the 1,001st spot fails and the 1,000th is saved', async () => {
  const { addSpots, runImport, readSpots } = await arrangeAssets(buildLisbonPhotos(2));
  await addSpots(999);

  const result = await runImport();

  expect(listFailures(result)).toEqual([['IMG_2.JPG', 'trip_full']]);
  expect(await readSpots()).toHaveLength(1000);
});
