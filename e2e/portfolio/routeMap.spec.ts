import { HONOLULU, LISBON, TOKYO } from '@dev/testing/positions';
import { expect, type Page } from '@playwright/test';

import { test } from './fixtures';

function getMap(page: Page) {
  return page.getByRole('group', { name: 'Route map' });
}

function getMarker(page: Page, name: string) {
  return getMap(page).getByRole('button', { name });
}

test('is above the days on a phone, and beside them otherwise', async ({
  page,
  openTrip,
  isMobile,
}) => {
  await openTrip();

  const map = (await getMap(page).boundingBox())!;
  const day = (await page.locator('#day-1').boundingBox())!;

  expect({ isAbove: map.y + map.height <= day.y, isBeside: map.x >= day.x + day.width }).toEqual({
    isAbove: isMobile,
    isBeside: !isMobile,
  });
});

test('labels the cities and shows a scale bar', async ({ page, openTrip }) => {
  await openTrip();

  await expect(getMap(page).getByText('Lisbon')).toBeVisible();
  await expect(getMap(page).getByText('Porto')).toBeVisible();
  await expect(getMap(page).getByText(/^\d+ km$/)).toBeVisible();
});

for (const { region, position, expectedColor } of [
  { region: 'the Sahara as land', position: { lat: 25, lon: 3 }, expectedColor: '244,238,225' },
  {
    region: 'the Atlantic as water',
    position: { lat: 25, lon: -45 },
    expectedColor: '207,225,236',
  },
]) {
  test(`draws ${region}`, async ({ page, openTrip }) => {
    await openTrip({ spots: [position] });

    const color = await page
      .locator('.leaflet-tile-loaded')
      .first()
      .evaluate((tile: HTMLCanvasElement) =>
        tile.getContext('2d')!.getImageData(0, 0, 1, 1).data.slice(0, 3).join(),
      );

    expect(color).toBe(expectedColor);
  });
}

test('requests map data after the first paint', async ({ page, openTrip }) => {
  await openTrip();
  await page.locator('.leaflet-tile-loaded').first().waitFor();

  const [paintTime, requestTime] = await page.evaluate(() =>
    ['first-paint', '/static/map-'].map(
      (text) => performance.getEntries().find(({ name }) => name.includes(text))!.startTime,
    ),
  );

  expect(requestTime).toBeGreaterThan(paintTime!);
});

test('follows the day that is being read', async ({ page, openTrip }) => {
  await openTrip();
  await getMarker(page, 'Lisbon').waitFor();

  await page.locator('#day-4').evaluate((section) => section.scrollIntoView());

  await expect(page.locator('.marker.is-current')).toContainText('Porto');
  await expect(getMarker(page, 'Porto')).toBeInViewport();
  await expect(getMarker(page, 'Lisbon')).toHaveCount(0);
});

test('a cluster splits when it is selected', async ({ page, openTrip }) => {
  await openTrip();

  await getMarker(page, 'Lisbon, 8 spots').click();

  await expect(getMarker(page, '4 spots')).toHaveCount(2);
});

test('"Show the whole route" restores the first view', async ({ page, openTrip }) => {
  await openTrip();
  await getMarker(page, 'Lisbon, 8 spots').click();
  await expect(getMarker(page, 'Porto')).toHaveCount(0);

  await page.getByRole('button', { name: 'Show the whole route' }).click();

  await expect(getMarker(page, 'Porto')).toBeVisible();
});

test('zooming out merges the markers', async ({ page, openTrip, isMobile }) => {
  await openTrip();
  await getMarker(page, 'Lisbon').waitFor();
  if (isMobile) await page.getByRole('button', { name: 'Larger map' }).click();

  await expect(async () => {
    await page.getByRole('button', { name: 'Zoom out' }).click();
    await expect(getMarker(page, '16 spots')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('the route from Tokyo to Honolulu crosses the Pacific', async ({ page, openTrip }) => {
  await openTrip({ spots: [TOKYO, HONOLULU] });

  const tokyo = (await getMarker(page, 'Tokyo').boundingBox())!;
  const honolulu = (await getMarker(page, 'Honolulu').boundingBox())!;
  const lineWidth = await page
    .locator('.route-line')
    .evaluate((line: SVGPathElement) => line.getBBox().width);

  expect(honolulu.x).toBeGreaterThan(tokyo.x);
  expect(lineWidth).toBeCloseTo(honolulu.x - tokyo.x, 0);
});

test('each of 30 spots at one position opens from the map', async ({ page, openTrip }) => {
  const descriptions = Array.from({ length: 30 }, (_, index) => `Photo ${index + 1}`);
  await openTrip({ spots: descriptions.map((description) => ({ ...LISBON, description })) });

  await getMarker(page, 'Lisbon, 30 spots').click();

  for (const description of descriptions) {
    await expect(page.getByRole('dialog').getByText(description, { exact: true })).toBeVisible();
    await page.getByRole('button', { name: 'Next photo' }).click();
  }
});

test('an itinerary replaces the map if its script fails to load', async ({ page, openTrip }) => {
  await page.route('**/static/routeMap*', (route) => route.abort());

  await openTrip();

  await expect(page.getByRole('link', { name: 'Day 1 Lisbon' })).toBeVisible();
});
