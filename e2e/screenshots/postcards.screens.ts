import { writeFile } from 'node:fs/promises';

import {
  createServerPostcard,
  downloadPrintFile,
  setPartnerStatus,
} from '@dev/testing/serverPostcards';
import { createServerTrip, type SpotFields, uploadServerPhoto } from '@dev/testing/serverTrips';
import { signInTestAccount } from '@dev/testing/testAccount';

import type { Session } from '@/lib/session/sessionStore';

import { suspendRequests } from './networkFaults';
import { type PreviewApp, test } from './previewApp';

const FIT_TEXT_DELAY_MS = 2500;
const MESSAGE =
  'Seven hills, and we have climbed every one. The light here is all that you said it would be. Wish you were here!';

/** Returns a new account with one trip, whose spots copy the seeded traveller's first spots. */
async function createSender(app: PreviewApp, spotOverrides: SpotFields[]) {
  const { token } = JSON.parse(process.env.SEEDED_SESSION!) as Session;
  const fetchSeeded = (path: string) =>
    fetch(app.server.apiUrl + path, { headers: { Authorization: `Bearer ${token}` } });
  const changes = (await (await fetchSeeded('/sync/changes')).json()) as { spots: SpotFields[] };
  const account = await signInTestAccount(app.server);
  const spots: SpotFields[] = [];
  for (const [index, overrides] of spotOverrides.entries()) {
    const { lat, lon, width, height, originalMediaKey: seededKey } = changes.spots[index]!;
    const jpeg = new Uint8Array(await (await fetchSeeded(`/media/${seededKey}`)).arrayBuffer());
    const originalMediaKey = await uploadServerPhoto(account, jpeg);
    spots.push({ lat, lon, width, height, originalMediaKey, ...overrides });
  }
  const trip = await createServerTrip(account, { spots });
  return { account, spotIds: trip.spots.map((spot) => spot.id) };
}

async function continueTo(app: PreviewApp, text: string): Promise<void> {
  await app.press('Continue');
  await app.waitForText(text);
}

async function continueFromMessageToConfirm(app: PreviewApp): Promise<void> {
  for (const text of ['Full name', 'Printed at', 'Ready to post?']) await continueTo(app, text);
}

test('first postcard', async ({ app, page }) => {
  const { account } = await createSender(app, Array(8).fill({}));
  await app.open('/postcards', account);
  await app.waitForText('No postcards yet');
  await app.capture('postcard-list-empty');

  await app.press('Make a postcard');
  await app.capture('postcard-picker');
  await app.press(/^Photo 1,/);
  await app.capture('postcard-photo');
  await app.press('Full-bleed', 'radio');
  await app.press('Portrait', 'radio');
  await page.getByLabel('Front of the postcard').hover();
  await page.mouse.down();
  await page.mouse.move(130, 300, { steps: 6 });
  await page.mouse.up();
  await app.capture('postcard-photo-dragged');
  await app.press('Framed', 'radio');
  await app.press('Landscape', 'radio');

  await continueTo(app, 'Your message');
  await app.fillField('Your message', MESSAGE);
  await app.capture('postcard-message');

  await continueTo(app, 'Full name');
  await app.press(/^Country/);
  await app.fillField('Search', 'united');
  await app.capture('postcard-country');
  await app.press('United States');
  await app.fillField('Full name', 'Grace Hopper');
  await app.fillField('Address line 1', '12 Example Avenue');
  await app.fillField('Town or city', 'Cambridge');
  await continueTo(app, 'State is required');
  await app.capture('postcard-recipient-error');
  await app.press(/^State/);
  await app.fillField('Search', 'ma');
  await app.press('Massachusetts');
  await app.fillField('ZIP code', '02139');

  await continueTo(app, 'Printed at');
  await app.capture('postcard-preview');
  await continueTo(app, '10 postcards left');
  await app.capture('postcard-confirm');

  await app.setConnectionType('none');
  await app.capture('postcard-confirm-offline');
  await app.setConnectionType('wifi');

  await page.route(`${app.server.apiUrl}/postcards`, (route) => route.abort());
  await app.press('Confirm and send');
  await app.waitForText('We haven’t heard back');
  await app.capture('postcard-sending');
  await page.unrouteAll();
  await app.press('Try again');
  await app.waitForText('Off to the printer');
  await app.capture('postcard-sent');
});

test('orders', async ({ app }) => {
  const { account, spotIds } = await createSender(app, [{}, {}, {}, {}]);
  const orders = [
    { recipientName: 'Giulia Rossi', line1: '1 Nowhere Lane', city: 'Bath' },
    { recipientName: 'Camille Martin', city: 'Lyon', postalCode: '69001', countryCode: 'FR' },
    { message: MESSAGE },
  ];
  for (const [index, fields] of orders.entries()) {
    const { id } = await createServerPostcard(account, { spotId: spotIds[index]!, ...fields });
    if (fields.city === 'Lyon') await setPartnerStatus(app.server, id, 'mailed');
  }
  await app.open('/postcards', account);
  await app.waitForText('the address wasn’t found');
  await app.capture('postcard-list');

  await app.press('Cancel order');
  await app.capture('postcard-cancel');
  await app.press('Keep order');
  await app.press(/^To Ada/);
  await app.capture('postcard-order');
  await app.press('Back');

  await app.press('Fix address and resend');
  await app.fillField('Address line 1', '1 Royal Crescent');
  await app.capture('postcard-recipient');
  await app.press('Close');
  await app.setConnectionType('none');
  await app.capture('postcard-list-draft-offline');
});

test('orders while they load, then fail', async ({ app, page }) => {
  const failRequests = await suspendRequests(page, `${app.server.apiUrl}/postcards`);
  await app.open('/postcards', await signInTestAccount(app.server));
  await app.capture('postcard-list-loading');
  failRequests();
  await app.waitForText('No connection');
  await app.capture('postcard-list-error');

  await app.press('New postcard');
  await app.waitForText('No photos yet');
  await app.capture('postcard-picker-empty');
});

test('resending a cancelled order that cannot be sent', async ({ app, page }) => {
  const { account, spotIds } = await createSender(app, [{}, {}]);
  const [deletedSpotId = '', spotId = ''] = spotIds;
  const { id } = await createServerPostcard(account, { spotId: deletedSpotId });
  await account.api.POST('/postcards/{id}/cancel', { params: { path: { id } } });
  await account.api.DELETE('/spots/{id}', { params: { path: { id: deletedSpotId } } });
  await app.open('/postcards', account);
  await app.waitForText('Cancelled');
  await page.evaluate((message) => window.waypostFakes.pushGateway.emitMessage(message), {
    id: 1,
    userId: account.user.id,
    kind: 'mailed' as const,
    postcardId: id,
    title: 'Postcard mailed',
    body: 'Your postcard to Camille Martin is in the post.',
  });
  await app.capture('postcard-notification');

  await app.press('Edit and resend');
  await app.waitForText('This photo has been deleted');
  await app.capture('postcard-photo-deleted');
  await app.press('Change photo');
  await app.capture('postcard-photo-change');
  await app.press(/^Photo 1,/);
  await continueTo(app, 'Your message');
  await app.fillField('Your message', 'Hello \u{10FFFD}');
  await continueFromMessageToConfirm(app);
  await app.press('Confirm and send');
  await app.waitForText('We can’t print');
  await app.capture('postcard-message-rejected');

  for (let count = 0; count < 10; count += 1) await createServerPostcard(account, { spotId });
  await app.fillField('Your message', 'Hello');
  await continueFromMessageToConfirm(app);
  await app.waitForText('No postcards left');
  await app.capture('postcard-confirm-quota');
});

const PRINT_SAMPLES = [
  {
    name: 'longest',
    spot: {},
    order: {
      layout: 'framed',
      orientation: 'landscape',
      focusY: 0,
      message: `${MESSAGE} `.repeat(4).slice(0, 350),
      recipientName: 'Professor Augusta Ada King-Noel, the Countess of Lovelace',
      line2: 'The Old Rectory behind the Church of St Mary Magdalene, Upper Hucknall',
    },
  },
  {
    name: 'line-breaks',
    spot: { lat: null, lon: null },
    order: {
      layout: 'full_bleed',
      orientation: 'landscape',
      focusY: 1,
      message: Array.from({ length: 15 }, (_, index) => `Day ${index + 1}: sun`).join('\n\n'),
    },
  },
  {
    name: 'scripts',
    spot: { cityOverride: 'القاهرة' },
    order: {
      layout: 'framed',
      orientation: 'portrait',
      focusX: 0.2,
      message:
        '京都の紅葉はとてもきれいです。\nتحياتي من القاهرة، الجو جميل هنا!\nПривет из Лиссабона, здесь чудесно!\n😀 🇵🇹 ❤️ 👨‍👩‍👧\n#1 *bold* <b> & $x$',
    },
  },
  {
    name: 'japanese',
    spot: { cityOverride: 'Vila Real de Santo António' },
    order: {
      layout: 'full_bleed',
      orientation: 'portrait',
      focusX: 1,
      message: '京都の紅葉はきれい。'.repeat(35),
      recipientName: '山田 花子',
      line1: '若林1-2-3',
      city: '世田谷区',
      region: 'Tokyo',
      postalCode: '154-0023',
      countryCode: 'JP',
    },
  },
] as const;

test.describe('previews beside their print files', () => {
  test.use({ deviceScaleFactor: 2 });

  test('print samples', async ({ app, page }) => {
    const { account, spotIds } = await createSender(
      app,
      PRINT_SAMPLES.map(({ spot }) => spot),
    );
    await page.setViewportSize({ width: 390, height: 1100 });
    for (const [index, { name, order }] of PRINT_SAMPLES.entries()) {
      const { id } = await createServerPostcard(account, { spotId: spotIds[index]!, ...order });
      const path = `screenshots/postcard-print-${name}`;
      await app.open(`/postcards/${id}`, account);
      await app.waitForText(/^(United Kingdom|Japan)$/);
      await writeFile(`${path}.pdf`, await downloadPrintFile(app.server, id));
      await page.waitForTimeout(FIT_TEXT_DELAY_MS);
      await page.screenshot({ path: `${path}.png` });
    }
  });
});
