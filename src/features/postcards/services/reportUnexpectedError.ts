import { AppError } from '@/lib/errors';
import type { UserScope } from '@/lib/session/userScope';

/** For background requests that are repeated later, where an AppError needs no handling. */
export function reportUnexpectedError({ adapters, session }: UserScope, error: unknown): void {
  const isExpected = error instanceof AppError || session.signal.aborted;
  if (!isExpected) adapters.crashReporter.recordError(error);
}
