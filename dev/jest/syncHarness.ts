import { setTimeout as sleep } from 'node:timers/promises';

import { getSyncEngine } from '@/features/sync';
import { createTrip } from '@/lib/journal/tripEdits';
import { createRuntime } from '@/lib/runtime';

import type { RequestInterceptor } from '../fakes/connectivity';
import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { createDeferred } from '../testing/createDeferred';
import { readPhoneRecords } from '../testing/journalRecords';
import { applyNetworkFault, type NetworkFault } from '../testing/syncSimulation/networkFaults';
import { signInTestAccount, type TestAccount } from '../testing/testAccount';
import { createPhone, testServer } from './testPhone';

export const LISBON_TRIP = { title: 'Lisbon Week', timeZone: 'Europe/Lisbon' };

/** Logs a phone's requests as "METHOD /path", and matches patterns against that text. */
function observeNetwork(phone: FakeAdapters) {
  const requestLines: string[] = [];
  const handlers = new Map<RegExp, RequestInterceptor>();

  phone.connectivity.setInterceptor((request, forward) => {
    const line = `${request.method} ${new URL(request.url).pathname}`;
    requestLines.push(line);
    const [, handleRequest] = [...handlers].find(([pattern]) => pattern.test(line)) ?? [];
    return handleRequest ? handleRequest(request, forward) : forward();
  });

  /** Returns the function that removes the handler. */
  function handleRequests(pattern: RegExp, handleRequest: RequestInterceptor) {
    handlers.set(pattern, handleRequest);
    return () => void handlers.delete(pattern);
  }

  return {
    handleRequests,
    failRequests: (pattern: RegExp, fault: NetworkFault) =>
      handleRequests(pattern, (request, forward) => applyNetworkFault(fault, request, forward)),
    listRequests: (pattern: RegExp) => requestLines.filter((line) => pattern.test(line)),
    /** Delays the responses to matching requests until the returned function is called. */
    holdResponses(pattern: RegExp) {
      const { promise: release, resolve: releaseResponses } = createDeferred();
      handleRequests(pattern, (_, forward) => forward().finally(() => release));
      return releaseResponses;
    },
  };
}

/** Signs `account`, or a new one, in on `phone`, with no screens and no sync triggers. */
export async function startSyncClient(existingAccount?: TestAccount, phone = createPhone()) {
  const account = existingAccount ?? (await signInTestAccount(testServer));
  const { sessionStore } = createRuntime(phone);
  await sessionStore.getState().startSession(account);
  const scope = sessionStore.getState().scope!;
  return {
    account,
    phone,
    sessionStore,
    scope,
    engine: getSyncEngine(scope),
    network: observeNetwork(phone),
    listItems: () => scope.outbox.store.getState().items,
    readRecords: () => scope.database.read(readPhoneRecords),
  };
}

/** Returns a client whose one trip has been synced. */
export async function startSyncClientWithTrip() {
  const client = await startSyncClient();
  const trip = await createTrip(client.scope, LISBON_TRIP);
  await client.engine.drain();
  return { ...client, trip, network: observeNetwork(client.phone) };
}

/** Repeats `assertCondition` until it no longer throws. */
export async function waitUntil(assertCondition: () => unknown, timeoutMs = 20_000) {
  const deadlineMs = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertCondition();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await sleep(10);
    }
  }
}
