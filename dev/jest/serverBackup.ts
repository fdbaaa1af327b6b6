import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { TestAccount } from '../testing/testAccount';
import { testServer } from './testPhone';

const TABLES_IN_INSERT_ORDER = ['media', 'trips', 'spots', 'tombstones'];
const EXECUTE_SQL_SCRIPT = `
import sys, psycopg
with psycopg.connect(sys.argv[1]) as connection:
    connection.execute(sys.argv[2])
`;

async function executeServerSql(statements: string[]) {
  const command = [
    'python',
    '-c',
    EXECUTE_SQL_SCRIPT,
    testServer.databaseUrl,
    statements.join(';'),
  ];
  await promisify(execFile)('poetry', ['-C', 'server', 'run', ...command]);
}

/**
 * Copies one account's journal inside the test database. The returned function restores the copy
 * and advances the revision counter, as docs/deployment.md does for a whole database.
 */
export async function backUpAccount({ user }: TestAccount) {
  const schema = `"backup_${user.id}"`;
  const ownerFilter = `WHERE owner_id = '${user.id}'`;
  await executeServerSql([
    `CREATE SCHEMA ${schema}`,
    `CREATE TABLE ${schema}.users AS SELECT revision FROM users WHERE id = '${user.id}'`,
    ...TABLES_IN_INSERT_ORDER.map(
      (table) => `CREATE TABLE ${schema}.${table} AS SELECT * FROM ${table} ${ownerFilter}`,
    ),
  ]);

  return () =>
    executeServerSql([
      ...TABLES_IN_INSERT_ORDER.map((table) => `DELETE FROM ${table} ${ownerFilter}`).reverse(),
      ...TABLES_IN_INSERT_ORDER.map((table) => `INSERT INTO ${table} TABLE ${schema}.${table}`),
      `UPDATE users SET revision = (TABLE ${schema}.users) + extract(epoch FROM now())::bigint
       WHERE id = '${user.id}'`,
    ]);
}
