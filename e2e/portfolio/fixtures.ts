import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

import type { ServerAddresses } from '../../dev/testing/isolatedServer';
import { LISBON, PORTO } from '../../dev/testing/positions';
import {
  createServerTrip,
  type ServerTrip,
  type SpotFields,
  type TripFields,
} from '../../dev/testing/serverTrips';
import { signInTestAccount, type TestAccount } from '../../dev/testing/testAccount';

const BELEM = { lat: 38.6979, lon: -9.2068 };

/** Four spots a day: two days in Lisbon, then two in Porto. Descriptions count from "Photo 1". */
const PORTUGAL_SPOTS: SpotFields[] = [LISBON, BELEM, PORTO, PORTO].flatMap((position, dayOffset) =>
  [1, 2, 3, 4].map((spotNumber) => ({
    ...position,
    description: `Photo ${dayOffset * 4 + spotNumber}`,
    takenAt: new Date(Date.UTC(2024, 4, 1 + dayOffset, 8 + spotNumber)).toISOString(),
  })),
);

interface Fixtures {
  server: ServerAddresses;
  account: TestAccount;
  /** Creates a public trip, by default with PORTUGAL_SPOTS, and opens its page. */
  openTrip(fields?: TripFields & { spots?: SpotFields[] }): Promise<ServerTrip>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  server: async ({}, provide) => provide(JSON.parse(process.env.TEST_SERVER_ADDRESSES!)),

  baseURL: async ({ server }, provide) => provide(server.apiUrl),

  account: async ({ server }, provide) => provide(await signInTestAccount(server)),

  // Fails any test whose page contacts another origin, violates its policy or throws.
  page: async ({ page, baseURL }, provide) => {
    const problems: string[] = [];
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) problems.push(`request to ${request.url()}`);
    });
    page.on('console', (message) => {
      if (/Content.Security.Policy/.test(message.text())) problems.push(message.text());
    });
    page.on('pageerror', (error) => problems.push(String(error)));
    await provide(page);
    expect(problems).toEqual([]);
  },

  openTrip: async ({ page, account }, provide) =>
    provide(async (fields) => {
      const defaults = { visibility: 'public' as const, spots: PORTUGAL_SPOTS };
      const trip = await createServerTrip(account, { ...defaults, ...fields });
      await page.goto(trip.shareUrl);
      return trip;
    }),
});

export async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
