import { z } from 'zod';

import { strings } from '@/shared/constants/strings';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: strings.auth.email.invalid })),
});

export const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/\D/g, ''))
    .length(6, strings.auth.code.invalid),
});
