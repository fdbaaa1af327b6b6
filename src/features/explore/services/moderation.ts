import { readData } from '@/lib/api/client';
import type { ApiSchemas } from '@/lib/api/types';
import type { UserScope } from '@/lib/session/userScope';

import type { Author } from '../types';
import { removeListings } from './loadedListings';
import { removeUnpinnedEntries } from './queryPersistence';

export async function reportTrip(scope: UserScope, body: ApiSchemas['ReportInput']): Promise<void> {
  await scope.api.POST('/reports', { body });
}

export async function listBlockedUsers(scope: UserScope): Promise<Author[]> {
  return (await readData(scope.api.GET('/blocks'))).items;
}

export async function blockUser(scope: UserScope, userId: string): Promise<void> {
  await scope.api.PUT('/blocks/{userId}', { params: { path: { userId } } });
  // Persisted searches that are not in memory may list the user's trips too.
  await removeUnpinnedEntries(scope);
  removeListings(scope, (listing) => listing.author.id === userId);
}

export async function unblockUser(scope: UserScope, userId: string): Promise<void> {
  await scope.api.DELETE('/blocks/{userId}', { params: { path: { userId } } });
}
