import { readData } from '../api/client';
import { ApiError, hasPermanentStatus } from '../errors';
import type { UserScope } from '../session/userScope';
import { findDraft, removeDraft, saveDraft } from './draftRepository';
import { invalidateDraftQueries, invalidateOrderQueries, postcardQueryKeys } from './queryKeys';

const QUOTA_ERROR_CODES = ['postcard_quota_exceeded', 'server_postcard_quota_exceeded'];

/** Returns whether the server examined the order and refused to create it. */
function isRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return hasPermanentStatus(error) || QUOTA_ERROR_CODES.includes(error.code);
}

/**
 * Sends a frozen draft. An accepted order replaces the draft, and a rejection unfreezes it.
 * Any other failure is thrown with the draft still frozen, so that the Outbox repeats the request.
 */
export async function submitPostcard(scope: UserScope, draftId: string): Promise<void> {
  const { api, database, queryClient } = scope;
  const draft = await database.read((reader) => findDraft(reader, draftId));
  if (!draft?.isSending) return;

  try {
    const body = { id: draftId, ...draft.content };
    const postcard = await readData(api.POST('/postcards', { body }));
    await database.write((transaction) => removeDraft(transaction, draftId));
    queryClient.setQueryData(postcardQueryKeys.order(draftId), postcard);
  } catch (error) {
    if (!isRejection(error)) throw error;
    await database.write((transaction) =>
      saveDraft(transaction, {
        ...draft,
        isSending: false,
        rejection: { code: error.code, fields: error.fields },
        rejectionCount: draft.rejectionCount + 1,
      }),
    );
  }
  void invalidateDraftQueries(queryClient);
  void invalidateOrderQueries(queryClient);
}
