import { MAX_DESCRIPTION_LENGTH } from '@/lib/limits';
import { createTextSchema } from '@/shared/utils/validation';

export const descriptionSchema = createTextSchema(MAX_DESCRIPTION_LENGTH);

export function getDescriptionError(description: string): string | undefined {
  return descriptionSchema.safeParse(description).error?.issues[0]?.message;
}
