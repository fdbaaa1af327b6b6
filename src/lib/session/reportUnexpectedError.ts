import { AppError } from '../errors';
import type { UserScope } from './userScope';

/** Sends a crash report, unless `error` is expected or only follows from the session's end. */
export function reportUnexpectedError(scope: UserScope, error: unknown): void {
  if (error instanceof AppError || scope.session.signal.aborted) return;
  scope.adapters.crashReporter.recordError(error);
}
