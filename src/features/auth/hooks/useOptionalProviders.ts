import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createApiClient, readData } from '@/lib/api/client';
import { useAdapters } from '@/lib/runtime';

import type { OptionalProvider } from '../types';
import { authQueryKeys } from './queryKeys';

/** Lists the providers besides e-mail that both the server and this build support. */
export function useOptionalProviders(): UseQueryResult<OptionalProvider[]> {
  const adapters = useAdapters();
  return useQuery({
    queryKey: authQueryKeys.optionalProviders,
    async queryFn() {
      const configured = await readData(createApiClient(adapters).GET('/auth/methods'));
      const providers: OptionalProvider[] = [];
      if (configured.passkey && adapters.passkeys.isAvailable) providers.push('passkey');
      if (configured.facebook && adapters.facebookLogin.isAvailable) providers.push('facebook');
      return providers;
    },
  });
}
