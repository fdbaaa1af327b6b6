import { z } from 'zod';

import { createTextSchema } from '@/shared/utils/validation';

export function createTextFormSchema(maxLength: number): z.ZodObject<{ text: z.ZodString }> {
  return z.object({ text: createTextSchema(maxLength) });
}
