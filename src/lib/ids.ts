import { v4 as uuidv4 } from 'uuid';

import type { Adapters } from './adapters/adapters';

/** Returns a random UUID. Hermes has no global `crypto`, so the adapter supplies the bytes. */
export function generateId(adapters: Pick<Adapters, 'getRandomBytes'>): string {
  return uuidv4({ random: adapters.getRandomBytes(16) });
}
