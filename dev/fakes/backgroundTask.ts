import type { BackgroundTask } from '@/lib/adapters/backgroundTask';

export interface FakeBackgroundTask extends BackgroundTask {
  /** Runs the registered task, as the system would. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundTask(): FakeBackgroundTask {
  const fake: FakeBackgroundTask = {
    runTask: () => Promise.reject(new Error('no background task is registered')),
    async register(runTask) {
      fake.runTask = runTask;
    },
  };
  return fake;
}
