import { AppError } from '../errors';
import type { UserScope } from '../session/userScope';

/** Enough for the files of the photos in progress and for the database to commit. */
const MIN_AVAILABLE_BYTES = 20_000_000;

export function findDiskFullError(scope: UserScope): AppError | null {
  const availableBytes = scope.adapters.files.getAvailableBytes();
  if (availableBytes >= MIN_AVAILABLE_BYTES) return null;
  const message = `availableBytes ${availableBytes} is below MIN_AVAILABLE_BYTES ${MIN_AVAILABLE_BYTES}`;
  return new AppError('disk_full', message);
}

/** Throws `disk_full` unless the phone has space for a new photo. */
export function requireDiskSpace(scope: UserScope): void {
  const diskFullError = findDiskFullError(scope);
  if (diskFullError) throw diskFullError;
}
