import { Mutex } from 'async-mutex';
import { Image } from 'expo-image';

import type { Adapters } from '@/lib/adapters/adapters';
import { createApiClient, readData } from '@/lib/api/client';
import { deleteUserData, type UserScope } from '@/lib/session/userScope';

/** Marks a user from before the request for their deletion until their local data is deleted. */
const PENDING_KEY_PREFIX = 'pendingDeletions/';

// The end of a session starts `resumeDeletions` while `useDeleteAccount` can still be running.
const deletionMutex = new Mutex();

/** A 401 cannot tell a deleted account from an expired session, so this needs no token. */
async function checkAccountExists(adapters: Adapters, id: string): Promise<boolean> {
  const api = createApiClient(adapters);
  const { exists } = await readData(api.GET('/accounts/{id}/status', { params: { path: { id } } }));
  return exists;
}

/** Resolves once the server has confirmed that the account no longer exists. */
export async function deleteServerAccount({ adapters, api, userId }: UserScope): Promise<void> {
  await adapters.keyValueStore.setItem(PENDING_KEY_PREFIX + userId, 'true');
  try {
    await api.DELETE('/me');
  } catch (error) {
    if (await checkAccountExists(adapters, userId)) throw error;
  }
}

/** Deletes the phone's copy of an account that the server has deleted. Its session must be over. */
export function deleteLocalAccount(adapters: Adapters, userId: string): Promise<void> {
  const pendingKey = PENDING_KEY_PREFIX + userId;
  return deletionMutex.runExclusive(async () => {
    if (!(await adapters.keyValueStore.getItem(pendingKey))) return;
    await adapters.fileExporter.deleteArchive();
    await Image.clearDiskCache();
    await deleteUserData(adapters, userId);
    await adapters.keyValueStore.removeItem(pendingKey);
  });
}

/** Asks the server for the outcome of each pending deletion, except that of `signedInUserId`. */
export async function resumeDeletions(adapters: Adapters, signedInUserId?: string): Promise<void> {
  const userIds = (await adapters.keyValueStore.getAllKeys())
    .filter((key) => key.startsWith(PENDING_KEY_PREFIX))
    .map((key) => key.slice(PENDING_KEY_PREFIX.length))
    .filter((userId) => userId !== signedInUserId);
  for (const userId of userIds) {
    if (await checkAccountExists(adapters, userId)) {
      await adapters.keyValueStore.removeItem(PENDING_KEY_PREFIX + userId);
    } else {
      await deleteLocalAccount(adapters, userId);
    }
  }
}
