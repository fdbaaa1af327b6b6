import { expect } from '@playwright/test';

import { test } from './fixtures';

test.beforeEach(async ({ page, openTrip }) => {
  await openTrip();
  await page.getByRole('link', { name: 'Photo from' }).nth(1).click();
});

test('shows the chosen photo with its caption', async ({ page }) => {
  await expect(page.getByRole('dialog')).toHaveText(/2 of 16\s+Photo 2\s+11:00 · Lisbon, Portugal/);
  await expect(page.getByRole('dialog').getByRole('img')).not.toHaveJSProperty('naturalWidth', 0);
});

for (const { key, buttonName, swipeEndX, expected } of [
  { key: 'ArrowRight', buttonName: 'Next photo', swipeEndX: 100, expected: '3 of 16' },
  { key: 'ArrowLeft', buttonName: 'Previous photo', swipeEndX: 300, expected: '1 of 16' },
]) {
  test(`${key} shows photo ${expected}`, async ({ page }) => {
    await page.keyboard.press(key);

    await expect(page.getByText(expected, { exact: true })).toBeVisible();
  });

  test(`"${buttonName}" shows photo ${expected}`, async ({ page }) => {
    await page.getByRole('button', { name: buttonName }).click();

    await expect(page.getByText(expected, { exact: true })).toBeVisible();
  });

  test(`a swipe from x=200 to x=${swipeEndX} shows photo ${expected}`, async ({
    page,
    context,
  }) => {
    const session = await context.newCDPSession(page);
    const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', x: number) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: 300 }] });

    await dispatchTouch('touchStart', 200);
    await dispatchTouch('touchMove', swipeEndX);
    await dispatchTouch('touchEnd', swipeEndX);

    await expect(page.getByText(expected, { exact: true })).toBeVisible();
  });
}

test('Escape returns the focus to the last photo shown', async ({ page }) => {
  await page.keyboard.press('ArrowRight');

  await page.keyboard.press('Escape');

  await expect(page.getByRole('link', { name: 'Photo from' }).nth(2)).toBeFocused();
});
