import type { Reader } from '../database/database';
import type { OutboxItem, OutboxItemKind, OutboxPayload } from './types';

export type PendingOperation = Pick<OutboxItem, 'kind' | 'payload' | 'isBlocked'>;

type OperationRow = OutboxPayload & { kind: OutboxItemKind; isBlocked: number };

const PENDING_OPERATIONS_SQL = `
  SELECT 'upsertTrip' AS kind, id AS recordId, id AS tripId, NULL AS spotId, false AS isBlocked
  FROM trips WHERE is_unsynced = 1
  UNION ALL
  SELECT 'uploadMedia', media_key, trip_id, spot_id, false
  FROM pending_uploads CROSS JOIN spots ON spots.id = spot_id
  WHERE media_key IN (original_media_key, edited_media_key)
  UNION ALL
  SELECT 'upsertSpot', id, trip_id, id,
    trip_id IN (SELECT id FROM trips WHERE record ->> 'revision' = 0)
    OR EXISTS (SELECT 1 FROM pending_uploads WHERE media_key IN (original_media_key, edited_media_key))
  FROM spots WHERE is_unsynced = 1
  UNION ALL
  SELECT iif(record_type = 'trip', 'deleteTrip', 'deleteSpot'), id, NULL, NULL, false
  FROM tombstones WHERE is_unsynced = 1
  UNION ALL
  SELECT 'submitPostcard', id, NULL, NULL, false FROM postcard_drafts WHERE is_sending
`;

const RELATED_OPERATIONS_SQL = `
  WITH ids AS (SELECT value FROM json_each(?))
  SELECT * FROM (${PENDING_OPERATIONS_SQL}) WHERE recordId IN ids OR spotId IN ids OR tripId IN ids
`;

/**
 * Returns one operation for each row that the server has not acknowledged: of all rows, or only
 * of `recordIds` and their children.
 */
export async function listPendingOperations(
  reader: Reader,
  recordIds?: string[],
): Promise<PendingOperation[]> {
  const rows = recordIds
    ? await reader.execute<OperationRow>(RELATED_OPERATIONS_SQL, [JSON.stringify(recordIds)])
    : await reader.execute<OperationRow>(PENDING_OPERATIONS_SQL);
  return rows.map(({ kind, isBlocked, ...payload }) => ({
    kind,
    payload,
    isBlocked: isBlocked === 1,
  }));
}

/** The Outbox holds one item per key. */
export function getOperationKey({ kind, payload }: PendingOperation): string {
  return `${kind}/${payload.recordId}`;
}
