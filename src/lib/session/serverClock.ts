import type { KeyValueStore } from '../adapters/keyValueStore';

// A response's latency makes the measured offset too small, never too large.
const MAX_LATENCY_MS = 2000;

/** The phone's clock, corrected by its last known offset to the server's. */
export interface ServerClock {
  getTimeMs(): number;
  setServerTime(serverTimeMs: number): Promise<void>;
}

export async function loadServerClock(store: KeyValueStore, key: string): Promise<ServerClock> {
  let offsetMs = Number(await store.getItem(key));
  return {
    getTimeMs: () => Date.now() + offsetMs,
    async setServerTime(serverTimeMs) {
      const measuredOffsetMs = serverTimeMs - Date.now();
      if (measuredOffsetMs <= offsetMs && measuredOffsetMs > offsetMs - MAX_LATENCY_MS) return;
      offsetMs = measuredOffsetMs;
      await store.setItem(key, String(offsetMs));
    },
  };
}
