import { setTimeout as sleep } from 'node:timers/promises';

import type { ApiSchemas } from '@/lib/api/types';
import type { Postcard } from '@/lib/postcards/types';

import type { ServerAddresses } from './isolatedServer';
import type { TestAccount } from './testAccount';

type PostcardFields = Partial<ApiSchemas['PostcardInput']> & { spotId: string };

const POLL_INTERVAL_MS = 200;
const MAX_POLL_COUNT = 300;

/** Valid content for every field but `spotId`. */
export const SAMPLE_CONTENT = {
  layout: 'framed',
  orientation: 'landscape',
  focusX: 0.5,
  focusY: 0.5,
  message: 'Wish you were here!',
  recipientName: 'Ada Lovelace',
  line1: '12 Example Road',
  line2: '',
  city: 'Bristol',
  region: '',
  postalCode: 'BS1 4ST',
  countryCode: 'GB',
} as const;

export async function createServerPostcard(
  account: TestAccount,
  fields: PostcardFields,
): Promise<Postcard> {
  const body = { id: crypto.randomUUID(), ...SAMPLE_CONTENT, ...fields };
  const { data, error } = await account.api.POST('/postcards', { body });
  if (!data) throw new Error(`postcard creation failed: ${error.message}`);
  return data;
}

export async function listServerPostcards(account: TestAccount): Promise<Postcard[]> {
  const { data, error } = await account.api.GET('/postcards');
  if (!data) throw new Error(`postcard listing failed: ${error.message}`);
  return data.items;
}

function getConsoleUrl(server: ServerAddresses): string {
  return `${server.fakesUrl}/print-partner/console/orders`;
}

/** Waits until the worker has sent the postcard, and returns the fake partner's orders for it. */
export async function waitForPartnerOrders(
  server: ServerAddresses,
  postcardId: string,
): Promise<unknown[]> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const response = await fetch(`${getConsoleUrl(server)}?reference=${postcardId}`);
    const orders = (await response.json()) as unknown[];
    if (orders.length > 0) return orders;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`the fake partner received no order for postcard ${postcardId}`);
}

/** Changes the order's status at the fake partner, which sends its webhook. */
export async function setPartnerStatus(
  server: ServerAddresses,
  postcardId: string,
  status: 'printing' | 'mailed' | 'failed',
  options: { failureReason?: Postcard['failureReason']; sendWebhook?: boolean } = {},
): Promise<void> {
  await waitForPartnerOrders(server, postcardId);
  const response = await fetch(`${getConsoleUrl(server)}/${postcardId}/status`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ status, ...options }),
  });
  if (!response.ok) throw new Error(`status ${status} was refused: ${await response.text()}`);
}

export async function downloadPrintFile(
  server: ServerAddresses,
  postcardId: string,
): Promise<Uint8Array> {
  await waitForPartnerOrders(server, postcardId);
  const response = await fetch(`${getConsoleUrl(server)}/${postcardId}/pdf`);
  return new Uint8Array(await response.arrayBuffer());
}
