import { gzipSync } from 'node:zlib';

import { expect } from '@playwright/test';

import { uploadServerPhoto } from '../../dev/testing/serverTrips';
import { test } from './fixtures';

const MAX_JAVASCRIPT_BYTES = 100_000;

test('links to the trip in the app', async ({ page, openTrip }) => {
  const { shareSlug } = await openTrip();

  const link = page.getByRole('link', { name: 'Open in the app' });
  await expect(link).toHaveAttribute('href', `waypost://t/${shareSlug}`);
});

test('the byline leads to the traveller’s public trips', async ({ page, openTrip }) => {
  await openTrip({ title: 'Portugal by Train' });

  await page.getByRole('link', { name: 'Test Traveller' }).click();

  await expect(page.getByRole('link', { name: 'Portugal by Train' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Portugal, May 2024' })).toBeVisible();
});

test('the day navigation scrolls to a day and marks it', async ({ page, openTrip }) => {
  await openTrip();
  const link = page.getByRole('navigation', { name: 'Days' }).getByRole('link', { name: 'Day 3' });

  await link.click();

  await expect(page.getByRole('heading', { name: 'Day 3 – Friday 3 May' })).toBeInViewport();
  await expect(link).toHaveAttribute('aria-current', 'true');
});

test('shows markup and line breaks in a description as text', async ({ page, openTrip }) => {
  const description = '<script>alert(1)</script> #1 &amp;\nSecond line';

  await openTrip({ spots: [{ description }] });

  expect(await page.getByText('Second line').innerText()).toBe(description);
});

test('loads at most 100 KB of gzipped JavaScript', async ({ page, openTrip }) => {
  const scripts: Promise<Buffer>[] = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scripts.push(response.body());
  });

  await openTrip();
  await page.getByRole('button', { name: 'Porto, 8 spots' }).waitFor();

  const sizes = (await Promise.all(scripts)).map((script) => gzipSync(script).length);
  expect(sizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(MAX_JAVASCRIPT_BYTES);
});

test('photos cause no layout shift when they load', async ({ page, openTrip }) => {
  await openTrip();
  const getFigureBoxes = () =>
    page.locator('figure').evaluateAll(async (figures) => {
      await document.fonts.ready;
      return figures.map((figure) => JSON.stringify(figure.getBoundingClientRect()));
    });
  const boxesWithPhotos = await getFigureBoxes();

  await page.route('**/photos/**', (route) => route.abort());
  await page.reload();

  expect(await getFigureBoxes()).toEqual(boxesWithPhotos);
});

test('defers photos far below the viewport', async ({ page, openTrip, account }) => {
  const originalMediaKey = await uploadServerPhoto(account);
  await openTrip({ spots: [...Array.from({ length: 99 }, () => ({})), { originalMediaKey }] });
  const lastPhoto = page.getByRole('img', { name: 'Photo from' }).last();
  await expect(lastPhoto).toHaveJSProperty('complete', false);

  await lastPhoto.scrollIntoViewIfNeeded();

  await expect(lastPhoto).toHaveJSProperty('complete', true);
});

test('print omits the controls', async ({ page, openTrip }) => {
  await openTrip();

  await page.emulateMedia({ media: 'print' });

  await expect(page.getByRole('group', { name: 'Route map' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Show the whole route' })).toBeHidden();
  await expect(page.getByRole('navigation', { name: 'Days' })).toBeHidden();
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('shows the local time of a photo from Bangkok', async ({ page, openTrip }) => {
    const spot = { takenAt: '2024-05-02T09:00:00+07:00', utcOffsetMinutes: 420 };

    await openTrip({ timeZone: 'Asia/Bangkok', spots: [spot] });

    await expect(page.getByRole('heading', { name: 'Day 1 – Thursday 2 May' })).toBeVisible();
    await expect(page.getByRole('figure')).toHaveText('09:00');
  });
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('an itinerary replaces the map', async ({ page, openTrip }) => {
    await openTrip();

    await expect(page.getByRole('link', { name: 'Day 3 Porto' })).toBeVisible();
    await expect(page.getByRole('button')).toHaveCount(0);
  });

  test('a photo links to its full size', async ({ page, openTrip }) => {
    const { shareSlug, spots } = await openTrip();

    await expect(page.getByRole('link', { name: 'Photo from Lisbon' }).first()).toHaveAttribute(
      'href',
      `/shared-trips/${shareSlug}/photos/${spots[0]!.originalMediaKey}`,
    );
  });
});
