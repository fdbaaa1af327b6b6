import { AppError } from '@/lib/errors';
import { findDiskFullError } from '@/lib/photos/diskSpace';
import type { UserScope } from '@/lib/session/userScope';

/** Gives a code to an error from reading, decoding or writing a photo's file. */
export function classifyPhotoError(scope: UserScope, error: unknown): AppError {
  if (error instanceof AppError) return error;
  return findDiskFullError(scope) ?? new AppError('photo_unreadable', String(error));
}
