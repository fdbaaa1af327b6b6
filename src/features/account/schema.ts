import { z } from 'zod';

import { MAX_DISPLAY_NAME_LENGTH } from '@/lib/limits';
import { strings } from '@/shared/constants/strings';
import { createTextSchema } from '@/shared/utils/validation';

const MIN_HANDLE_LENGTH = 3;
const MAX_HANDLE_LENGTH = 30;
const handleLengthMessage = strings.account.handle.invalidLength(
  MIN_HANDLE_LENGTH,
  MAX_HANDLE_LENGTH,
);

export const handleSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').trim().replace(/^@\s*/, '').toLowerCase())
  .min(MIN_HANDLE_LENGTH, handleLengthMessage)
  .max(MAX_HANDLE_LENGTH, handleLengthMessage)
  .regex(/^[a-z0-9][a-z0-9_-]*[a-z0-9]$/, strings.account.handle.invalidCharacters);

export const profileFormSchema = z.object({
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1, strings.account.nameRequired),
  /** Absent in Profile setup, where the server derives it from `displayName`. */
  handle: handleSchema.optional(),
  /** The file of a new avatar, null to remove the avatar, or absent to keep it. */
  avatarUri: z.string().nullish(),
});
