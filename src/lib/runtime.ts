import { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Adapters } from './adapters/adapters';
import { createPreferenceStore, type PreferenceStore } from './preferences/preferenceStore';
import { createSessionStore, type SessionStore } from './session/sessionStore';

/** The state of one running app. Screens and the background task share it. */
export interface Runtime {
  adapters: Adapters;
  queryClient: QueryClient;
  preferenceStore: PreferenceStore;
  sessionStore: SessionStore;
}

export function createRuntime(adapters: Adapters): Runtime {
  const queryClient = new QueryClient({
    // Local queries must run offline, and remote ones must fail so that screens can say why.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
  const preferenceStore = createPreferenceStore(adapters.keyValueStore);
  const services = { adapters, queryClient, preferenceStore };
  return { ...services, sessionStore: createSessionStore(services) };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useAdapters(): Adapters {
  return useRuntime().adapters;
}
