import { Mutex } from 'async-mutex';

import type { Sqlite, SqliteConnection } from '../adapters/sqlite';
import { MIGRATIONS } from './migrations';

export type Reader = Pick<SqliteConnection, 'execute'>;

export interface Transaction extends Reader {
  /** Repositories add each trip whose row or spots they write, so that its queries refresh. */
  changedTripIds: Set<string>;
}

/** Runs one callback at a time. A callback that calls the Database again deadlocks. */
export interface Database {
  read<Result>(callback: (reader: Reader) => Promise<Result>): Promise<Result>;
  write<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

async function runInTransaction<Result>(
  connection: SqliteConnection,
  callback: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await callback();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and this statement fails too.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Runs each script that the database has not run yet, in a transaction of its own. */
export async function migrateDatabase(
  connection: SqliteConnection,
  scripts: readonly string[],
): Promise<void> {
  const [row] = await connection.execute<{ user_version: number }>('PRAGMA user_version');
  for (let version = row?.user_version ?? 0; version < scripts.length; version += 1) {
    await runInTransaction(connection, () =>
      connection.executeScript(`${scripts[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}

export async function openDatabase(
  sqlite: Sqlite,
  name: string,
  onTripsChanged: (tripIds: Set<string>) => void,
): Promise<Database> {
  const connection = await sqlite.openDatabase(name);
  await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  await migrateDatabase(connection, MIGRATIONS);
  const mutex = new Mutex();

  return {
    read: (callback) => mutex.runExclusive(() => callback(connection)),
    async write(callback) {
      const transaction: Transaction = { execute: connection.execute, changedTripIds: new Set() };
      const result = await mutex.runExclusive(() =>
        runInTransaction(connection, () => callback(transaction)),
      );
      if (transaction.changedTripIds.size > 0) onTripsChanged(transaction.changedTripIds);
      return result;
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
