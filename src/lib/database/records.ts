import type { SqlValue } from '../adapters/sqlite';
import type { Reader, Transaction } from './database';

/** Matches a column against a list, which is bound as one JSON parameter. */
export const IN_JSON_LIST = 'IN (SELECT value FROM json_each(?))';

/** Runs a query that selects a `record` column, and parses each row. */
export async function selectRecords<Value>(
  reader: Reader,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Value[]> {
  const rows = await reader.execute<{ record: string }>(sql, parameters);
  return rows.map((row) => JSON.parse(row.record) as Value);
}

export async function upsertRecords(
  transaction: Transaction,
  table: 'trips' | 'spots' | 'postcard_drafts',
  records: { id: string }[],
): Promise<void> {
  // SQLite needs the WHERE clause to parse an upsert from a SELECT.
  await transaction.execute(
    `INSERT INTO ${table} (id, record) SELECT value ->> 'id', value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET record = excluded.record`,
    [JSON.stringify(records)],
  );
}
