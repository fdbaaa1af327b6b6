import type { Transaction } from '@/lib/database/database';
import { findSpot } from '@/lib/database/spotRepository';
import { AppError } from '@/lib/errors';
import { commitEdit } from '@/lib/journal/commitEdit';
import { findDraft, removeDraft, saveDraft } from '@/lib/postcards/draftRepository';
import { invalidateDraftQueries } from '@/lib/postcards/queryKeys';
import type { PostcardContent, PostcardDraft } from '@/lib/postcards/types';
import type { UserScope } from '@/lib/session/userScope';

import { getRemainingRejection } from '../utils/rejections';
import { findSendBlocker } from '../utils/sendBlocker';

/** Creates or replaces the draft, unless it is frozen. */
async function writeDraft(
  transaction: Transaction,
  fields: Pick<PostcardDraft, 'id' | 'content' | 'isSending'>,
): Promise<void> {
  const storedDraft = await findDraft(transaction, fields.id);
  if (storedDraft?.isSending) return;
  const spot = await findSpot(transaction, fields.content.spotId);
  await saveDraft(transaction, {
    ...fields,
    tripId: spot?.tripId ?? null,
    rejection: storedDraft ? getRemainingRejection(storedDraft, fields.content) : null,
    rejectionCount: storedDraft?.rejectionCount ?? 0,
  });
}

export async function updateDraft(
  scope: UserScope,
  id: string,
  content: PostcardContent,
): Promise<void> {
  await scope.database.write((transaction) =>
    writeDraft(transaction, { id, content, isSending: false }),
  );
  void invalidateDraftQueries(scope.queryClient);
}

/** Freezes the draft, which queues its `submitPostcard` Outbox item. */
export async function confirmDraft(
  scope: UserScope,
  id: string,
  content: PostcardContent,
): Promise<void> {
  const isOnline = (await scope.adapters.connectivity.getConnectionType()) !== 'none';
  await commitEdit(scope, [id], async (transaction) => {
    const blocker = findSendBlocker(await findSpot(transaction, content.spotId), isOnline);
    if (blocker) throw new AppError(blocker, `draft ${id} cannot be confirmed: ${blocker}`);
    await writeDraft(transaction, { id, content, isSending: true });
  });
  await invalidateDraftQueries(scope.queryClient);
}

export async function deleteDraft(scope: UserScope, id: string): Promise<void> {
  await scope.database.write((transaction) => removeDraft(transaction, id));
  await invalidateDraftQueries(scope.queryClient);
}
