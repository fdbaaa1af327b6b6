import { getErrorCode } from '@/lib/errors';

import { strings } from '../constants/strings';

/** Returns the user's text for `error`, from `featureMessages` or else the common messages. */
export function getErrorMessage(
  error: unknown,
  featureMessages: Record<string, string> = {},
): string {
  const messages: Record<string, string> = { ...strings.errors, ...featureMessages };
  return messages[getErrorCode(error)] ?? strings.errors.unexpected;
}
