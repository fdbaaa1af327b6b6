import type { PostcardContent, PostcardDraft, PostcardRejection } from '@/lib/postcards/types';
import { strings } from '@/shared/constants/strings';

import type { ComposerStep } from '../types';
import { COMPOSER_STEPS } from './composerSteps';
import { BLANK_RECIPIENT } from './recipients';

/** Returns the draft's rejection reduced to the fields that `content` leaves unchanged, if any. */
export function getRemainingRejection(
  { rejection, content: rejectedContent }: PostcardDraft,
  content: PostcardContent,
): PostcardRejection | null {
  if (!rejection) return null;
  const entries = Object.entries(rejection.fields) as [keyof PostcardContent, string][];
  const unchangedEntries = entries.filter(([field]) => content[field] === rejectedContent[field]);
  if (unchangedEntries.length === 0) return null;
  return { ...rejection, fields: Object.fromEntries(unchangedEntries) };
}

/** `reason` is a code, with a detail after a colon for some codes. */
function getFieldMessage(reason: string): string {
  const [code, detail = ''] = reason.split(':');
  if (code === 'unprintable') return strings.postcards.rejectedField.unprintable(detail);
  if (code === 'too_many_lines') return strings.postcards.message.tooManyLines(Number(detail));
  return strings.postcards.rejectedField.other;
}

/** Returns the step with the input of `field`, or Confirm for a field that has no input. */
function getFieldStep(field: string): ComposerStep {
  if (field === 'message') return 'message';
  return field in BLANK_RECIPIENT ? 'recipient' : 'confirm';
}

/** Returns the step that shows the first problem of `rejection`. */
export function getRejectedStep({ fields }: PostcardRejection): ComposerStep {
  const rejectedSteps = Object.keys(fields).map(getFieldStep);
  return COMPOSER_STEPS.find((step) => rejectedSteps.includes(step)) ?? 'confirm';
}

/** Returns the form errors that `rejection` puts on the inputs of `step`. */
export function getRejectedFieldErrors(
  rejection: PostcardRejection | null,
  step: ComposerStep,
): Record<string, string> {
  if (!rejection || step === 'confirm') return {};
  return Object.fromEntries(
    Object.entries(rejection.fields)
      .filter(([field]) => getFieldStep(field) === step)
      .map(([field, reason]) => [field, getFieldMessage(reason)]),
  );
}

export function getRejectionMessage({ code }: PostcardRejection): string {
  const messages: Record<string, string> = strings.postcards.rejections;
  return messages[code] ?? strings.errors.unexpected;
}
