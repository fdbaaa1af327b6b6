import type { VendorAdapters } from '@/lib/adapters/adapters';

import { createFakeCrashReporter, type FakeCrashReporter } from './crashReporter';
import { createFakeFacebookLogin, type FakeFacebookLogin } from './facebookLogin';
import { createFakePushGateway, type FakePushGateway } from './pushGateway';

export interface FakeVendorAdapters extends VendorAdapters {
  crashReporter: FakeCrashReporter;
  facebookLogin: FakeFacebookLogin;
  pushGateway: FakePushGateway;
}

/** These fakes also run on a phone, so they use no browser or Node API. */
export function createFakeVendorAdapters(fakesUrl: string): FakeVendorAdapters {
  return {
    crashReporter: createFakeCrashReporter(),
    facebookLogin: createFakeFacebookLogin(fakesUrl),
    pushGateway: createFakePushGateway(),
  };
}
