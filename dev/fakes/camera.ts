import type { Camera } from '@/lib/adapters/camera';

export type FakeCamera = Camera;

export function createFakeCamera(): FakeCamera {
  return {};
}
