import { createInMemorySqlite } from '@dev/fakes/sqlite';

import { getCheckpoint, saveCheckpoint } from './checkpointRepository';
import { migrateDatabase, openDatabase } from './database';

const CREATE_TABLE = 'CREATE TABLE steps (name TEXT);';
const INSERT_FIRST = "INSERT INTO steps VALUES ('first');";
const INSERT_SECOND = "INSERT INTO steps VALUES ('second');";

const createSqlite = () => createInMemorySqlite(globalThis.sqlJs);

async function listSteps(connection) {
  return (await connection.execute('SELECT name FROM steps')).map((row) => row.name);
}

test('a new database runs every script in order', async () => {
  const connection = await createSqlite().openDatabase('test.db');

  await migrateDatabase(connection, [CREATE_TABLE, INSERT_FIRST, INSERT_SECOND]);

  expect(await listSteps(connection)).toEqual(['first', 'second']);
});

test('an upgrade runs only the new scripts', async () => {
  const connection = await createSqlite().openDatabase('test.db');
  await migrateDatabase(connection, [CREATE_TABLE, INSERT_FIRST]);

  await migrateDatabase(connection, [CREATE_TABLE, INSERT_FIRST, INSERT_SECOND]);

  expect(await listSteps(connection)).toEqual(['first', 'second']);
});

test('a script that fails halfway is rolled back and runs again at the next start', async () => {
  const connection = await createSqlite().openDatabase('test.db');
  const failingScript = `${INSERT_FIRST} DROP TABLE absent;`;
  await expect(migrateDatabase(connection, [CREATE_TABLE, failingScript])).rejects.toMatchObject({
    message: 'no such table: absent',
  });

  await migrateDatabase(connection, [CREATE_TABLE, INSERT_SECOND]);

  expect(await listSteps(connection)).toEqual(['second']);
});

test('a write whose callback throws changes nothing', async () => {
  const database = await openDatabase(createSqlite(), 'test.db', jest.fn());

  const write = database.write(async (transaction) => {
    await saveCheckpoint(transaction, { cursor: 7, pulledAtMs: 1 });
    throw new Error('callback failed');
  });

  await expect(write).rejects.toThrow('callback failed');
  expect(await database.read(getCheckpoint)).toEqual({ cursor: 0, pulledAtMs: null });
});
