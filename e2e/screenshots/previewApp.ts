import type { ServerAddresses } from '@dev/testing/isolatedServer';
import { test as baseTest, type Page } from '@playwright/test';

import type { ConnectionType } from '@/lib/adapters/connectivity';
import type { Session } from '@/lib/session/sessionStore';

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 360, height: 640, insets: { top: 24, bottom: 0 } };
const DEFAULT_VARIANT = { suffix: '', phone: LARGE_PHONE, colorScheme: 'light' } as const;
const VARIANTS = [
  DEFAULT_VARIANT,
  { suffix: '-dark', phone: LARGE_PHONE, colorScheme: 'dark' },
  { suffix: '-small-dark', phone: SMALL_PHONE, colorScheme: 'dark' },
  { suffix: '-small', phone: SMALL_PHONE, colorScheme: 'light' },
] as const;
const LAYOUT_DELAY_MS = 350;

type Role = Parameters<Page['getByRole']>[0];

export interface PreviewApp {
  server: ServerAddresses;
  /** Opens `path` as the seeded traveller, as the user of `session`, or signed out with null. */
  open(path: string, session?: Session | null): Promise<void>;
  press(name: string | RegExp, role?: Role): Promise<void>;
  fillField(label: string, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  setConnectionType(connectionType: ConnectionType): Promise<void>;
  /** Writes screenshots/NAME.png, and its -dark, -small and -small-dark variants. */
  capture(name: string): Promise<void>;
}

async function createPreviewApp(page: Page): Promise<PreviewApp> {
  const server = JSON.parse(process.env.TEST_SERVER!) as ServerAddresses;
  const devTools = await page.context().newCDPSession(page);

  async function applyVariant({ phone, colorScheme }: (typeof VARIANTS)[number]): Promise<void> {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
    await page.setViewportSize({ width: phone.width, height: phone.height });
    await page.emulateMedia({ colorScheme });
  }

  await applyVariant(DEFAULT_VARIANT);
  return {
    server,
    async open(path, session = JSON.parse(process.env.SEEDED_SESSION!) as Session) {
      const storedSession = session && JSON.stringify({ token: session.token, user: session.user });
      await page.addInitScript(
        (options) => {
          window.waypostServer = options.server;
          if (options.storedSession) localStorage.setItem('session', options.storedSession);
        },
        { server, storedSession },
      );
      await page.goto(process.env.PREVIEW_URL + path);
      await page.waitForFunction(() => 'waypostFakes' in window);
    },
    press: (name, role = 'button') => page.getByRole(role, { name, exact: true }).first().click(),
    fillField: (label, text) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    setConnectionType: (connectionType) =>
      page.evaluate(
        (type) => window.waypostFakes.connectivity.setConnectionType(type),
        connectionType,
      ),
    async capture(name) {
      await page.waitForTimeout(2 * LAYOUT_DELAY_MS);
      for (const variant of VARIANTS) {
        await applyVariant(variant);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({ path: `screenshots/${name}${variant.suffix}.png` });
      }
      await applyVariant(DEFAULT_VARIANT);
    },
  };
}

/** Scenarios share the seeded traveller: one that changes data signs in its own account. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page }, runScenario) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runScenario(await createPreviewApp(page));
    baseTest.expect(pageErrors).toEqual([]);
  },
});
