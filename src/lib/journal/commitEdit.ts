import type { Transaction } from '../database/database';
import type { UserScope } from '../session/userScope';

/** Commits the user's edit of `recordIds`, then adds or resets their Outbox items. */
export async function commitEdit<Result>(
  scope: UserScope,
  recordIds: string[],
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = await scope.database.write(callback);
  // The edit is saved even if this fails: the next drain restores the items from the rows.
  await scope.outbox.reconcileItems(recordIds).catch(scope.adapters.crashReporter.recordError);
  return result;
}
