import type { Reader, Transaction } from './database';
import { IN_JSON_LIST } from './records';

interface SpotThumbnail {
  spotId: string;
  mediaKey: string;
}

/** Cleanup skips the key for as long as the scope `reservingScopeId` is the open one. */
export async function addCleanupCandidate(
  transaction: Transaction,
  mediaKey: string,
  reservingScopeId: string | null,
): Promise<void> {
  await transaction.execute('REPLACE INTO cleanup_candidates VALUES (?, ?)', [
    mediaKey,
    reservingScopeId,
  ]);
}

/** Returns the candidates that the scope `scopeId` has not reserved. */
export async function listCleanupCandidates(reader: Reader, scopeId: string): Promise<string[]> {
  const rows = await reader.execute<{ mediaKey: string }>(
    'SELECT media_key AS mediaKey FROM cleanup_candidates WHERE reserving_scope_id IS NOT ?',
    [scopeId],
  );
  return rows.map((row) => row.mediaKey);
}

export async function removeCleanupCandidates(
  transaction: Transaction,
  mediaKeys: string[],
): Promise<void> {
  await transaction.execute(`DELETE FROM cleanup_candidates WHERE media_key ${IN_JSON_LIST}`, [
    JSON.stringify(mediaKeys),
  ]);
}

/** Returns those of `mediaKeys` that no spot references. */
export async function findUnreferencedKeys(reader: Reader, mediaKeys: string[]): Promise<string[]> {
  const rows = await reader.execute<{ mediaKey: string }>(
    `SELECT value AS mediaKey FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM spots WHERE original_media_key = value)
       AND NOT EXISTS (SELECT 1 FROM spots WHERE edited_media_key = value)`,
    [JSON.stringify(mediaKeys)],
  );
  return rows.map((row) => row.mediaKey);
}

/** Returns the thumbnails of synced spots that may be absent from the phone, newest first. */
export function listMissingThumbnails(reader: Reader): Promise<SpotThumbnail[]> {
  return reader.execute(
    `SELECT id AS spotId, coalesce(edited_media_key, original_media_key) AS mediaKey
     FROM spots
     WHERE thumbnail_key IS NOT coalesce(edited_media_key, original_media_key) AND NOT is_unsynced
     ORDER BY taken_at DESC`,
  );
}

export async function markThumbnailsStored(
  transaction: Transaction,
  thumbnails: SpotThumbnail[],
): Promise<void> {
  for (const { spotId, mediaKey } of thumbnails) {
    await transaction.execute('UPDATE spots SET thumbnail_key = ? WHERE id = ?', [
      mediaKey,
      spotId,
    ]);
  }
  // A spot can be deleted or edited, and its files cleaned up, during the download.
  const mediaKeys = thumbnails.map((thumbnail) => thumbnail.mediaKey);
  for (const mediaKey of await findUnreferencedKeys(transaction, mediaKeys)) {
    await addCleanupCandidate(transaction, mediaKey, null);
  }
}
