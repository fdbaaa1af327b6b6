import { AsyncLocalStorage } from 'node:async_hooks';

/** How far one phone's clock is from the true time. */
export interface DeviceClock {
  errorMs: number;
}

const clockStorage = new AsyncLocalStorage<DeviceClock>();
const getTrueTimeMs = Date.now;

/** Makes `Date.now` follow `runWithClock`. Returns the function that restores it. */
export function installDeviceClocks(): () => void {
  Date.now = () => getTrueTimeMs() + (clockStorage.getStore()?.errorMs ?? 0);
  return () => {
    Date.now = getTrueTimeMs;
    clockStorage.disable();
  };
}

/** `Date.now` reads `clock` in `callback` and in all the asynchronous work that it starts. */
export function runWithClock<Result>(clock: DeviceClock, callback: () => Result): Result {
  return clockStorage.run(clock, callback);
}
