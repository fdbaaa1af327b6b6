import { reportUnexpectedError } from '@/lib/session/reportUnexpectedError';
import type { UserScope } from '@/lib/session/userScope';

import { readNotificationFeed } from './notificationFeed';

// The permission belongs to the installation, so the key has no user prefix.
const PERMISSION_REQUESTED_KEY = 'isNotificationPermissionRequested';

const registeredScopes = new WeakSet<UserScope>();

/** Registers the user of `scope` with the PushGateway until the session ends. Idempotent. */
export function registerPushUser(scope: UserScope): void {
  const { pushGateway, crashReporter } = scope.adapters;
  const { signal } = scope.session;
  if (registeredScopes.has(scope) || signal.aborted) return;
  registeredScopes.add(scope);
  pushGateway.register(scope.userId).catch(crashReporter.recordError);
  signal.addEventListener('abort', () => {
    pushGateway.unregister().catch(crashReporter.recordError);
  });
}

/** Never rejects: after a failure, the next poll continues from the same cursor. */
export async function pollPushMessages(scope: UserScope): Promise<void> {
  registerPushUser(scope);
  await scope.adapters.pushGateway
    .pollMessages(scope.userId, (deliverMessage) => readNotificationFeed(scope, deliverMessage))
    .catch((error: unknown) => reportUnexpectedError(scope, error));
}

/** Shows the system's prompt once per installation. Android would repeat it after a refusal. */
export async function requestNotificationPermissionOnce({ adapters }: UserScope): Promise<void> {
  if (await adapters.keyValueStore.getItem(PERMISSION_REQUESTED_KEY)) return;
  await adapters.keyValueStore.setItem(PERMISSION_REQUESTED_KEY, 'true');
  await adapters.pushGateway.requestPermission();
}
