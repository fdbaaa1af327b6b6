import type { SqlJsStatic } from 'sql.js';

import { registerApp } from '@/registerApp';

import { createFakeAdapters, type FakeAdapters } from '../fakes/createFakeAdapters';
import { API_PORT, FAKES_PORT } from '../ports';
import type { ServerAddresses } from '../testing/isolatedServer';

declare global {
  interface Window {
    /** Set by the screenshot scripts, which run their own server. */
    waypostServer?: ServerAddresses;
    /** Lets the console and the screenshot scripts control the fake device. */
    waypostFakes: FakeAdapters;
  }
}

export function startPreview(sqlJs: SqlJsStatic): void {
  const server = window.waypostServer ?? {
    apiUrl: `http://127.0.0.1:${API_PORT}`,
    fakesUrl: `http://127.0.0.1:${FAKES_PORT}`,
  };
  const adapters = createFakeAdapters({ ...server, sqlJs, hasSampleLibrary: true });
  // Only the session survives a reload. The app then pulls its trips from the server again.
  adapters.secureStore = {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  };
  window.addEventListener('online', () => adapters.connectivity.setConnectionType('wifi'));
  window.addEventListener('offline', () => adapters.connectivity.setConnectionType('none'));
  window.waypostFakes = adapters;
  registerApp(adapters);
}
