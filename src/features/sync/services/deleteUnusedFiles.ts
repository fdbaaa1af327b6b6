import {
  findUnreferencedKeys,
  listCleanupCandidates,
  removeCleanupCandidates,
} from '@/lib/database/mediaRepository';
import { getPhotoDirectory } from '@/lib/photos/photoFiles';
import type { UserScope } from '@/lib/session/userScope';
import { splitIntoChunks } from '@/shared/utils/chunks';

// Deleting blocks the JavaScript thread and the database, so both are released between chunks.
const KEYS_PER_TRANSACTION = 25;

/**
 * Deletes the files of deleted spots and replaced edits, and those that an earlier scope stored
 * but never attached to a spot. Photos that `scope` has stored and not yet attached stay.
 */
export async function deleteUnusedFiles(scope: UserScope): Promise<void> {
  const candidateKeys = await scope.database.read((reader) =>
    listCleanupCandidates(reader, scope.id),
  );
  for (const mediaKeys of splitIntoChunks(candidateKeys, KEYS_PER_TRANSACTION)) {
    // Inside the transaction, no write can reference a key between its check and its deletion.
    await scope.database.write(async (transaction) => {
      for (const mediaKey of await findUnreferencedKeys(transaction, mediaKeys)) {
        await scope.adapters.files.deleteDirectory(getPhotoDirectory(scope.userId, mediaKey));
      }
      await removeCleanupCandidates(transaction, mediaKeys);
    });
  }
}
