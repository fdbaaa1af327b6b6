import { createRuntime } from '@/lib/runtime';

import { createFakeAdapters, type FakeAdapters } from '../fakes/createFakeAdapters';
import type { IsolatedServer } from '../testing/isolatedServer';
import { signInTestAccount, type TestAccount } from '../testing/testAccount';

/** The real server that all tests of a run share. Each test makes its own accounts. */
export const testServer: Omit<IsolatedServer, 'stop'> = JSON.parse(process.env.TEST_SERVER);

export function createPhone(): FakeAdapters {
  return createFakeAdapters({ ...testServer, sqlJs: globalThis.sqlJs });
}

/**
 * Returns a phone on which `account`, or a new one, is signed in. `scope` calls the app's services
 * on that phone without screens: use it to arrange data before `renderApp`.
 */
export async function createSignedInPhone(existingAccount?: TestAccount) {
  const account = existingAccount ?? (await signInTestAccount(testServer));
  const phone = createPhone();
  const { sessionStore } = createRuntime(phone);
  await sessionStore.getState().startSession(account);
  return { phone, account, scope: sessionStore.getState().scope! };
}
