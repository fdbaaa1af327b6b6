export interface BackgroundTask {
  /** Asks the system to call `runTask` periodically. Call it while the entry module loads. */
  register(runTask: () => Promise<void>): Promise<void>;
}
