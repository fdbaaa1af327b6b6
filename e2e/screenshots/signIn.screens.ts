import { test } from './previewApp';

test('sign in by e-mail', async ({ app }) => {
  await app.open('/', null);
  await app.waitForText('Continue with e-mail');
  await app.capture('sign-in-start');
  await app.press('Continue with e-mail');
  await app.capture('sign-in-email');
});
