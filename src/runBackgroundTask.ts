import { pollPushMessages } from '@/features/postcards';
import { getSyncEngine } from '@/features/sync';
import type { Runtime } from '@/lib/runtime';

/** Runs without a React tree when the system starts the app in the background. */
export async function runBackgroundTask({ sessionStore }: Runtime): Promise<void> {
  await sessionStore.getState().restoreSession();
  const { scope } = sessionStore.getState();
  // Both start at once, because uploads can use up all the time that the system grants.
  if (scope) await Promise.all([getSyncEngine(scope).syncNow(), pollPushMessages(scope)]);
}
