import { createDeferred } from '@dev/testing/createDeferred';
import type { Page } from '@playwright/test';

/** Keeps the requests to `urlPattern` pending. The returned function fails them and all later ones. */
export async function suspendRequests(page: Page, urlPattern: string): Promise<() => void> {
  const { promise: failure, resolve: failRequests } = createDeferred();
  await page.route(urlPattern, (route) => failure.then(() => route.abort()));
  return failRequests;
}
