import type { Passkeys } from '../passkeys';

export function createNativePasskeys(): Passkeys {
  return {};
}
