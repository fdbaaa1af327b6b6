import { replaceEqualDeep } from '@tanstack/react-query';

import { readData } from '@/lib/api/client';
import type { SessionStore, User } from '@/lib/session/sessionStore';
import type { UserScope } from '@/lib/session/userScope';

/** Stores the server's profile, unless the stored one changed during the request. */
export async function refreshProfile(scope: UserScope, sessionStore: SessionStore): Promise<User> {
  const userBeforeRequest = sessionStore.getState().user;
  const serverUser = await readData(scope.api.GET('/me'));
  const { user, updateUser } = sessionStore.getState();
  // An equal profile keeps its identity, so that no screen renders again.
  if (user === userBeforeRequest) await updateUser(replaceEqualDeep(user, serverUser));
  return serverUser;
}
