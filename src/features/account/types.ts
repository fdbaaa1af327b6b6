import type { z } from 'zod';

import type { profileFormSchema } from './schema';

export type ProfileFormValues = z.infer<typeof profileFormSchema>;
