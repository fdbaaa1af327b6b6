import { z } from 'zod';

import { MAX_DISPLAY_NAME_LENGTH } from '@/lib/limits';
import { strings } from '@/shared/constants/strings';
import { createTextSchema } from '@/shared/utils/validation';

export const profileSetupSchema = z.object({
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1, strings.account.nameRequired),
});
