import type { Reader, Transaction } from '../database/database';
import { selectRecords, upsertRecords } from '../database/records';
import type { PostcardDraft } from './types';

/** Returns the drafts, newest first. */
export function listDrafts(reader: Reader): Promise<PostcardDraft[]> {
  return selectRecords(reader, 'SELECT record FROM postcard_drafts ORDER BY rowid DESC');
}

export async function findDraft(
  reader: Reader,
  draftId: string,
): Promise<PostcardDraft | undefined> {
  const [draft] = await selectRecords<PostcardDraft>(
    reader,
    'SELECT record FROM postcard_drafts WHERE id = ?',
    [draftId],
  );
  return draft;
}

export function saveDraft(transaction: Transaction, draft: PostcardDraft): Promise<void> {
  return upsertRecords(transaction, 'postcard_drafts', [draft]);
}

export async function removeDraft(transaction: Transaction, draftId: string): Promise<void> {
  await transaction.execute('DELETE FROM postcard_drafts WHERE id = ?', [draftId]);
}
