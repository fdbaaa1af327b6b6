import type { KeyValueStore } from '../adapters/keyValueStore';

// Smaller differences between two measurements are network latency.
const MIN_OFFSET_CHANGE_MS = 2000;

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
      if (Math.abs(measuredOffsetMs - offsetMs) < MIN_OFFSET_CHANGE_MS) return;
      offsetMs = measuredOffsetMs;
      await store.setItem(key, String(offsetMs));
    },
  };
}
