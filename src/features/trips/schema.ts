import { z } from 'zod';

import { MAX_SUMMARY_LENGTH, MAX_TITLE_LENGTH } from '@/lib/limits';
import { strings } from '@/shared/constants/strings';
import { createTextSchema } from '@/shared/utils/validation';

export const tripFormSchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH).min(1, strings.trips.form.titleRequired),
  summary: createTextSchema(MAX_SUMMARY_LENGTH).transform((summary) => summary || null),
  visibility: z.enum(['private', 'unlisted', 'public']),
  timeZone: z.string(),
  isTimeZoneChosen: z.boolean(),
});
