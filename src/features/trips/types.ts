import type { z } from 'zod';

import type { tripFormSchema } from './schema';

export type TripFormValues = z.input<typeof tripFormSchema>;
export type TripFormResult = z.output<typeof tripFormSchema>;
