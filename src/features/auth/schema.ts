import { z } from 'zod';

import { strings } from '@/shared/constants/strings';

export const CODE_LENGTH = 6;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: strings.auth.email.invalid })),
});

export const codeFormSchema = z.object({
  code: z.string().length(CODE_LENGTH, strings.auth.code.invalid),
});

/** Returns the first CODE_LENGTH digits of typed or pasted text. */
export function extractCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}
