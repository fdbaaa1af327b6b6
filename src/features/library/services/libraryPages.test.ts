import { createFakePhotoLibrary } from '@dev/fakes/photoLibrary';

import { loadLibraryPage } from './libraryPages';

function createLibrary(photoCountsByDate) {
  const library = createFakePhotoLibrary();
  for (const [date, photoCount] of Object.entries(photoCountsByDate)) {
    const noonMs = Date.parse(`${date}T12:00:00`);
    library.addPhotos(
      Array.from({ length: photoCount }, (_, index) => ({
        id: `${date}/${index}`,
        createdAtMs: noonMs + index,
      })),
    );
  }
  return library;
}

function listDaySizes({ days }) {
  return days.map(({ date, assets }) => [date, assets.length]);
}

test('a page holds all of a day that is larger than one request', async () => {
  const library = createLibrary({ '2024-05-01': 200, '2024-05-02': 300 });

  expect(listDaySizes(await loadLibraryPage(library, 0))).toEqual([['2024-05-02', 300]]);
});

test('the next page starts with the first photo of the next day', async () => {
  const library = createLibrary({ '2024-05-01': 100, '2024-05-02': 100 });
  const { nextOffset } = await loadLibraryPage(library, 0);

  const page = await loadLibraryPage(library, nextOffset);

  expect(listDaySizes(page)).toEqual([['2024-05-01', 100]]);
  expect(page.nextOffset).toBeNull();
});

test('days are newest first, and the photos of a day oldest first', async () => {
  const { days } = await loadLibraryPage(createLibrary({ '2024-05-01': 1, '2024-05-02': 2 }), 0);

  const assetIds = days.flatMap((day) => day.assets.map(({ id }) => id));
  expect(assetIds).toEqual(['2024-05-02/0', '2024-05-02/1', '2024-05-01/0']);
});
