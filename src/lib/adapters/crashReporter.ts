export interface CrashReporter {
  /** Reports an unexpected error. Never throws. */
  recordError(this: void, error: unknown): void;
}
