import type { components } from './schema.generated';

/** The server's schemas by name, such as `ApiSchemas['TripOutput']`. */
export type ApiSchemas = components['schemas'];
