import type { PushGateway } from '../pushGateway';

export function createNativePushGateway(): PushGateway {
  return {};
}
