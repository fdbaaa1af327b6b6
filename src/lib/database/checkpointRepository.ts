import type { Reader, Transaction } from './database';

/** How far the phone has pulled the server's changes, and when. */
export interface SyncCheckpoint {
  cursor: number;
  /** When a pull last reached the end of the changes. */
  pulledAtMs: number | null;
}

export async function getCheckpoint(reader: Reader): Promise<SyncCheckpoint> {
  const [checkpoint] = await reader.execute<SyncCheckpoint>(
    'SELECT cursor, pulled_at_ms AS pulledAtMs FROM sync_checkpoint',
  );
  if (!checkpoint) throw new Error('table sync_checkpoint has no row');
  return checkpoint;
}

export async function saveCheckpoint(
  transaction: Transaction,
  { cursor, pulledAtMs }: SyncCheckpoint,
): Promise<void> {
  await transaction.execute('UPDATE sync_checkpoint SET cursor = ?, pulled_at_ms = ?', [
    cursor,
    pulledAtMs,
  ]);
}
