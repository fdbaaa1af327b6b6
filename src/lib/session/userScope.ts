import type { QueryClient } from '@tanstack/react-query';

import type { Adapters } from '../adapters/adapters';
import { type ApiClient, createApiClient } from '../api/client';
import type { SessionBinding } from '../api/transport';
import { type Database, openDatabase } from '../database/database';
import { invalidateTripQueries } from '../database/queryKeys';
import { generateId } from '../ids';
import { loadOutbox, type Outbox } from '../outbox/outbox';
import type { PreferenceStore } from '../preferences/preferenceStore';
import { loadServerClock, type ServerClock } from './serverClock';

export interface AppServices {
  adapters: Adapters;
  queryClient: QueryClient;
  preferenceStore: PreferenceStore;
}

/**
 * The token and the storage of one signed-in user. Services take it as their first parameter,
 * so work that outlives a session can never reach the next user's data.
 */
export interface UserScope extends AppServices {
  /** Differs for each start of the app and each sign-in. */
  id: string;
  userId: string;
  session: SessionBinding;
  api: ApiClient;
  clock: ServerClock;
  database: Database;
  outbox: Outbox;
  /** Aborts the session's requests and closes its database. Stored data stays. */
  close(): Promise<void>;
}

/** Returns the KeyValueStore key under which `userId` stores `name`. */
export function getUserStorageKey(userId: string, name: string): string {
  return `users/${userId}/${name}`;
}

export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

function getDatabaseName(userId: string): string {
  return `${userId}.db`;
}

export async function openUserScope(
  services: AppServices,
  { userId, token }: { userId: string; token: string },
  onUnauthorized: () => void,
): Promise<UserScope> {
  const { adapters, queryClient } = services;
  const { keyValueStore, sqlite, crashReporter } = adapters;
  const database = await openDatabase(sqlite, getDatabaseName(userId), (tripIds) =>
    invalidateTripQueries(queryClient, tripIds),
  );
  const clock = await loadServerClock(keyValueStore, getUserStorageKey(userId, 'clockOffsetMs'));
  const outbox = await loadOutbox(adapters, database, getUserStorageKey(userId, 'outbox/'));
  const abortController = new AbortController();
  const session: SessionBinding = {
    token,
    signal: abortController.signal,
    onServerTime: (timeMs) => void clock.setServerTime(timeMs).catch(crashReporter.recordError),
    onUnauthorized() {
      // Ending the session takes a storage write, during which no further request may start.
      abortController.abort();
      onUnauthorized();
    },
  };

  async function close(): Promise<void> {
    abortController.abort();
    await database.close();
  }

  const api = createApiClient(adapters, session);
  const id = generateId(adapters);
  return { ...services, id, userId, session, api, clock, database, outbox, close };
}

/** Deletes the phone's copy of a user's data. The user's scope must be closed. */
export async function deleteUserData(adapters: Adapters, userId: string): Promise<void> {
  const keys = await adapters.keyValueStore.getAllKeys();
  const keyPrefix = getUserStorageKey(userId, '');
  await adapters.keyValueStore.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
  await adapters.files.deleteDirectory(getUserDirectory(userId));
  await adapters.sqlite.deleteDatabase(getDatabaseName(userId));
}
