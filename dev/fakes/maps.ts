import type { Maps } from '@/lib/adapters/maps';

export type FakeMaps = Maps;

export function createFakeMaps(): FakeMaps {
  return {};
}
