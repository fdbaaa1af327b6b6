import type { Database, SqlJsStatic } from 'sql.js';

import type { Sqlite, SqliteConnection, SqlValue } from '@/lib/adapters/sqlite';

function openConnection(database: Database): SqliteConnection {
  let isClosed = false;

  function getOpenDatabase(): Database {
    if (isClosed) throw new Error('the SQLite connection is closed');
    return database;
  }

  return {
    executeScript: async (sql) => void getOpenDatabase().exec(sql),
    async execute<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = getOpenDatabase().prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    async close() {
      isClosed = true;
    },
  };
}

/** Runs the app's real SQL on sql.js. A database keeps its data after its connection closes. */
export function createInMemorySqlite(sqlJs: SqlJsStatic): Sqlite {
  const databases = new Map<string, Database>();
  return {
    async openDatabase(name) {
      const database = databases.get(name) ?? new sqlJs.Database();
      databases.set(name, database);
      return openConnection(database);
    },
    async deleteDatabase(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
  };
}
