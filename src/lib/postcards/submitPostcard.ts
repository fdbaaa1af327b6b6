import { AppError } from '../errors';
import type { UserScope } from '../session/userScope';

export async function submitPostcard(_scope: UserScope, draftId: string): Promise<void> {
  throw new AppError('not_implemented', `postcard ${draftId} cannot be submitted yet`);
}
