import { z } from 'zod';

import { createTextSchema } from '@/shared/utils/validation';

const MAX_SEARCH_TEXT_LENGTH = 200;
export const MAX_REPORT_DETAILS_LENGTH = 1000;

/** Accepts any text: no place name is as long as the part that it keeps. */
export const searchTextSchema = z
  .string()
  .trim()
  .transform((text) => Array.from(text).slice(0, MAX_SEARCH_TEXT_LENGTH).join(''))
  .pipe(createTextSchema(MAX_SEARCH_TEXT_LENGTH));

export const reportFormSchema = z.object({
  details: createTextSchema(MAX_REPORT_DETAILS_LENGTH).transform((details) => details || null),
});
