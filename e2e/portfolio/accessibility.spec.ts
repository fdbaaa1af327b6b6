import { LISBON } from '@dev/testing/positions';
import { expect } from '@playwright/test';

import { findAxeViolations, test } from './fixtures';

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} appearance`, () => {
    test.use({ colorScheme });

    test('the trip page has no axe violation', async ({ page, openTrip }) => {
      await openTrip({ summary: 'Four slow days.' });
      await page.getByRole('button', { name: 'Porto, 8 spots' }).waitFor();

      expect(await findAxeViolations(page)).toEqual([]);
    });

    test('the lightbox has no axe violation', async ({ page, openTrip }) => {
      await openTrip();
      await page.getByRole('link', { name: 'Photo from Lisbon' }).first().click();

      expect(await findAxeViolations(page)).toEqual([]);
    });

    for (const path of ['/', '/u/{handle}', '/privacy', '/support', '/no/such/page']) {
      test(`${path} has no axe violation`, async ({ page, account, openTrip }) => {
        await openTrip();
        await page.goto(path.replace('{handle}', account.user.handle));

        expect(await findAxeViolations(page)).toEqual([]);
      });
    }
  });
}

test('the longest allowed text causes no horizontal overflow', async ({ page, openTrip }) => {
  await openTrip({
    title: 'W'.repeat(80),
    summary: 'W'.repeat(500),
    spots: [{ ...LISBON, description: 'W'.repeat(1000), cityOverride: 'W'.repeat(80) }],
  });

  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', page.viewportSize()!.width);
});
