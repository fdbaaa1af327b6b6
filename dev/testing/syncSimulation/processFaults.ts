import type { Adapters } from '@/lib/adapters/adapters';
import type { KeyValueStore, SecureStore } from '@/lib/adapters/keyValueStore';
import type { SqliteConnection } from '@/lib/adapters/sqlite';

export class ProcessKilledError extends Error {}

/** One run of the app on a phone. Once killed, it reaches neither storage nor the network. */
export interface KillableProcess {
  adapters: Adapters;
  isKilled(): boolean;
  /** Lets `writeCount` more storage writes succeed, and kills the process before the next. */
  scheduleKill(writeCount: number): void;
}

type AsyncFunction<Arguments extends unknown[], Result> = (...args: Arguments) => Promise<Result>;

export function createKillableProcess(device: Adapters): KillableProcess {
  const connections: SqliteConnection[] = [];
  let remainingWriteCount = Infinity;
  let isKilled = false;

  function requireAlive(): void {
    if (isKilled) throw new ProcessKilledError('the process was killed');
  }

  function countWrite(): void {
    requireAlive();
    remainingWriteCount -= 1;
    if (remainingWriteCount >= 0) return;
    isKilled = true;
    // SQLite discards an open transaction. Without one, the statement fails.
    for (const connection of connections) connection.execute('ROLLBACK').catch(() => undefined);
    requireAlive();
  }

  function guardCall<Arguments extends unknown[], Result>(
    checkProcess: () => void,
    call: AsyncFunction<Arguments, Result>,
  ): AsyncFunction<Arguments, Result> {
    return async (...args) => {
      checkProcess();
      return call(...args);
    };
  }

  function guardSecureStore(store: SecureStore): SecureStore {
    return {
      getItem: store.getItem,
      setItem: guardCall(countWrite, store.setItem),
      removeItem: guardCall(countWrite, store.removeItem),
    };
  }

  /** Each key of a `multi` operation is a write of its own, as on iOS. */
  function guardKeyValueStore(store: KeyValueStore): KeyValueStore {
    const guardedStore = guardSecureStore(store);
    return {
      ...store,
      ...guardedStore,
      async multiSet(entries) {
        for (const [key, value] of entries) await guardedStore.setItem(key, value);
      },
      async multiRemove(keys) {
        for (const key of keys) await guardedStore.removeItem(key);
      },
    };
  }

  async function openDatabase(name: string): Promise<SqliteConnection> {
    const connection = await device.sqlite.openDatabase(name);
    connections.push(connection);
    return {
      ...connection,
      async execute(sql, parameters) {
        if (sql === 'COMMIT') countWrite();
        else requireAlive();
        return connection.execute(sql, parameters);
      },
    };
  }

  return {
    adapters: {
      ...device,
      fetch: guardCall(requireAlive, device.fetch),
      sqlite: { ...device.sqlite, openDatabase },
      keyValueStore: guardKeyValueStore(device.keyValueStore),
      secureStore: guardSecureStore(device.secureStore),
      files: {
        ...device.files,
        moveFile: guardCall(countWrite, device.files.moveFile),
        deleteDirectory: guardCall(countWrite, device.files.deleteDirectory),
        uploadFile: guardCall(requireAlive, device.files.uploadFile),
      },
      crashReporter: {
        ...device.crashReporter,
        recordError(error) {
          if (!isKilled) device.crashReporter.recordError(error);
        },
      },
    },
    isKilled: () => isKilled,
    scheduleKill(writeCount) {
      remainingWriteCount = writeCount;
    },
  };
}
