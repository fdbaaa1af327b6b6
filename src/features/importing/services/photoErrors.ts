import { AppError } from '@/lib/errors';
import type { UserScope } from '@/lib/session/userScope';

/** Enough for the files of the photos in progress and for the database to commit. */
const MIN_AVAILABLE_BYTES = 20_000_000;

export function findDiskFullError(scope: UserScope): AppError | null {
  const availableBytes = scope.adapters.files.getAvailableBytes();
  if (availableBytes >= MIN_AVAILABLE_BYTES) return null;
  const message = `availableBytes ${availableBytes} is below MIN_AVAILABLE_BYTES ${MIN_AVAILABLE_BYTES}`;
  return new AppError('disk_full', message);
}

/** Gives a code to an error from reading, decoding or writing a photo's file. */
export function classifyPhotoError(scope: UserScope, error: unknown): AppError {
  if (error instanceof AppError) return error;
  return findDiskFullError(scope) ?? new AppError('photo_unreadable', String(error));
}
