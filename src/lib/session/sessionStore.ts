import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { ApiSchemas } from '../api/types';
import { type AppServices, openUserScope, type UserScope } from './userScope';

const SESSION_KEY = 'session';

export type User = ApiSchemas['UserOutput'];
export type Session = ApiSchemas['SignInOutput'];

export interface SessionState {
  status: 'restoring' | 'signedIn' | 'signedOut' | 'expired';
  user: User | null;
  scope: UserScope | null;
  /** Opens the stored session without a request, so that the app starts offline. */
  restoreSession(): Promise<void>;
  startSession(session: Session): Promise<void>;
  /** Stores a newer profile of the signed-in user. */
  updateUser(user: User): Promise<void>;
  /** Forgets the token of `scope`, unless another session has replaced it. Local data stays. */
  endSession(scope: UserScope, status?: 'signedOut' | 'expired'): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(services: AppServices): SessionStore {
  const { secureStore, crashReporter } = services.adapters;
  const mutex = new Mutex();

  function saveSession({ token, user }: Session): Promise<void> {
    return secureStore.setItem(SESSION_KEY, JSON.stringify({ token, user }));
  }

  return createStore<SessionState>((set, get) => {
    async function openSession({ token, user }: Session): Promise<void> {
      const scope: UserScope = await openUserScope(services, { userId: user.id, token }, () => {
        get().endSession(scope, 'expired').catch(crashReporter.recordError);
      });
      // Work that outlived the previous session can have written to the cache since it ended.
      services.queryClient.clear();
      set({ status: 'signedIn', user, scope });
    }

    async function closeSession(status: 'signedOut' | 'expired'): Promise<void> {
      const { scope } = get();
      if (!scope) return;
      set({ status, user: null, scope: null });
      // Before Sign in mounts: a query that is cleared in flight stays pending forever.
      services.queryClient.clear();
      await scope.close();
    }

    return {
      status: 'restoring',
      user: null,
      scope: null,
      restoreSession: () =>
        mutex.runExclusive(async () => {
          if (get().status !== 'restoring') return;
          const storedSession = await secureStore.getItem(SESSION_KEY);
          if (storedSession) await openSession(JSON.parse(storedSession) as Session);
          else set({ status: 'signedOut' });
        }),
      startSession: (session) =>
        mutex.runExclusive(async () => {
          await closeSession('signedOut');
          await saveSession(session);
          await openSession(session);
        }),
      updateUser: (user) =>
        mutex.runExclusive(async () => {
          const { scope } = get();
          if (scope?.userId !== user.id) return;
          await saveSession({ token: scope.session.token, user });
          set({ user });
        }),
      endSession: (scope, status = 'signedOut') =>
        mutex.runExclusive(async () => {
          if (get().scope !== scope) return;
          await secureStore.removeItem(SESSION_KEY);
          await closeSession(status);
        }),
    };
  });
}
