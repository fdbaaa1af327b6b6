import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../runtime';
import type { SessionState, User } from './sessionStore';
import type { UserScope } from './userScope';

interface SignedInUser {
  user: User;
  scope: UserScope;
}

export const SignedInContext = createContext<SignedInUser | null>(null);

export function useSessionState(): SessionState {
  return useStore(useRuntime().sessionStore);
}

function useSignedInUser(): SignedInUser {
  const signedInUser = use(SignedInContext);
  if (!signedInUser) throw new Error('this hook requires a route of the (signed-in) group');
  return signedInUser;
}

export function useUser(): User {
  return useSignedInUser().user;
}

export function useUserScope(): UserScope {
  return useSignedInUser().scope;
}
