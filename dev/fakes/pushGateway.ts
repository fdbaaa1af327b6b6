import type { PushGateway } from '@/lib/adapters/pushGateway';

export type FakePushGateway = PushGateway;

export function createFakePushGateway(): FakePushGateway {
  return {};
}
