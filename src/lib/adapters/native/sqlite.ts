import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite } from '../sqlite';

export function createNativeSqlite(): Sqlite {
  return {
    async openDatabase(name) {
      const database = await openDatabaseAsync(name, { useNewConnection: true });
      return {
        executeScript: (sql) => database.execAsync(sql),
        execute: (sql, parameters = []) => database.getAllAsync(sql, parameters),
        close: () => database.closeAsync(),
      };
    },
    deleteDatabase: (name) => deleteDatabaseAsync(name),
  };
}
