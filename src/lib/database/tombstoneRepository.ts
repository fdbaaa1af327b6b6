import type { Reader, Transaction } from './database';
import { IN_JSON_LIST } from './records';
import type { RecordType } from './types';

/** Tombstones stay after they have synced, so that a delayed response restores nothing. */
export async function saveTombstones(
  transaction: Transaction,
  recordType: RecordType,
  ids: string[],
  { isUnsynced }: { isUnsynced: boolean },
): Promise<void> {
  await transaction.execute('REPLACE INTO tombstones SELECT value, ?, ? FROM json_each(?)', [
    recordType,
    Number(isUnsynced),
    JSON.stringify(ids),
  ]);
}

export async function findDeletedIds(reader: Reader, ids: string[]): Promise<Set<string>> {
  const rows = await reader.execute<{ id: string }>(
    `SELECT id FROM tombstones WHERE id ${IN_JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  return new Set(rows.map((row) => row.id));
}
