import { getSyncEngine } from '@/features/sync';
import { createRuntime } from '@/lib/runtime';
import type { SessionStore } from '@/lib/session/sessionStore';
import type { UserScope } from '@/lib/session/userScope';

import type { FakeAdapters } from '../../fakes/createFakeAdapters';
import { type PhoneRecords, readPhoneRecords } from '../journalRecords';
import type { TestAccount } from '../testAccount';
import { type DeviceClock, runWithClock } from './clockFaults';
import type { FaultyNetwork } from './networkFaults';
import { createKillableProcess, type KillableProcess, ProcessKilledError } from './processFaults';

interface RunningApp {
  process: KillableProcess;
  sessionStore: SessionStore;
}

function launchApp(device: FakeAdapters): RunningApp {
  const process = createKillableProcess(device);
  return { process, sessionStore: createRuntime(process.adapters).sessionStore };
}

/** Runs the app's real services on a fake phone with its own clock, network faults and kills. */
export class SimulatedPhone {
  readonly clock: DeviceClock = { errorMs: 0 };
  /** The rows as of the last commit. */
  records: PhoneRecords = { trips: [], spots: [] };
  private app: RunningApp;
  private scope?: UserScope;
  private readonly syncs: Promise<void>[] = [];

  constructor(
    readonly device: FakeAdapters,
    readonly network: FaultyNetwork,
    private readonly account: TestAccount,
    private readonly onCommit: (records: PhoneRecords) => void,
  ) {
    device.connectivity.setInterceptor(network.sendRequest);
    this.app = launchApp(device);
  }

  /** Runs `action` in the app. Returns undefined if the process is killed before it completes. */
  runAction<Result>(action: (scope: UserScope) => Promise<Result>): Promise<Result | undefined> {
    return runWithClock(this.clock, async () => {
      try {
        return await action(await this.ensureScope());
      } catch (error) {
        if (error instanceof ProcessKilledError) return undefined;
        throw error;
      }
    });
  }

  /** Starts a sync that runs concurrently with the following steps. */
  async startSync(): Promise<void> {
    await this.runAction(async (scope) => {
      const engine = getSyncEngine(scope);
      this.syncs.push(engine.deleteUnusedFiles(), engine.syncNow().then(engine.deleteUnusedFiles));
    });
  }

  async waitForSyncs(): Promise<void> {
    await Promise.all(this.syncs);
  }

  async completeSync(): Promise<void> {
    await this.startSync();
    await this.waitForSyncs();
  }

  scheduleKill(writeCount: number): void {
    this.app.process.scheduleKill(writeCount);
  }

  /** The clock stays wrong, because sync must not depend on it. */
  clearFaults(): void {
    this.network.clearFaults();
    this.scheduleKill(Infinity);
    this.device.connectivity.setConnectionType('wifi');
  }

  /** Does what the user would: reopens a killed app, and signs in again after a 401. */
  private async ensureScope(): Promise<UserScope> {
    if (this.app.process.isKilled()) this.app = launchApp(this.device);
    const { sessionStore } = this.app;
    await sessionStore.getState().restoreSession();
    if (!sessionStore.getState().scope) await sessionStore.getState().startSession(this.account);

    const scope = sessionStore.getState().scope!;
    if (scope !== this.scope) this.observeCommits(scope);
    this.scope = scope;
    return scope;
  }

  private observeCommits({ database }: UserScope): void {
    const { write } = database;
    database.write = async (callback) => {
      const { result, records } = await write(async (transaction) => ({
        result: await callback(transaction),
        records: await readPhoneRecords(transaction),
      }));
      this.records = records;
      this.onCommit(records);
      return result;
    };
  }
}
