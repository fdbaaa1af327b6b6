import { z } from 'zod';

import { strings } from '../constants/strings';

// The server can store neither NUL nor an unpaired surrogate. Both can arrive by pasting.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns a schema for trimmed text of at most `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, ''))
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, strings.common.tooLong(maxLength));
}

/** Adapts a zod schema to Formik's `validate` option. */
export function createFormValidator(
  schema: z.ZodType,
): (values: unknown) => Record<string, string> {
  return (values) => {
    const errors: Record<string, string> = {};
    for (const issue of schema.safeParse(values).error?.issues ?? []) {
      errors[issue.path.join('.')] ??= issue.message;
    }
    return errors;
  };
}
