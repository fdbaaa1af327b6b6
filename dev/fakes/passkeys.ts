import type { Passkeys } from '@/lib/adapters/passkeys';

export type FakePasskeys = Passkeys;

export function createFakePasskeys(): FakePasskeys {
  return {};
}
