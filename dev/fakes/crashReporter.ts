import type { CrashReporter } from '@/lib/adapters/crashReporter';

export interface FakeCrashReporter extends CrashReporter {
  recordedErrors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const recordedErrors: unknown[] = [];
  return {
    recordedErrors,
    recordError(error) {
      recordedErrors.push(error);
      console.error('Crash report:', error);
    },
  };
}
