import type { Maps } from '../maps';

export function createNativeMaps(): Maps {
  return {};
}
