import { useQuery } from '@tanstack/react-query';

import { useUser, useUserScope } from '@/lib/session/hooks';
import { getUserStorageKey } from '@/lib/session/userScope';

const QUERY_KEY = ['sharing', 'isHomeAreaOfferDismissed'];

interface HomeAreaOfferState {
  isOffered: boolean;
  /** Ends the offer for good, for this user on this phone. */
  dismissOffer: () => void;
}

export function useHomeAreaOffer(): HomeAreaOfferState {
  const { hasHomeArea } = useUser();
  const { adapters, queryClient, userId } = useUserScope();
  const storageKey = getUserStorageKey(userId, 'isHomeAreaOfferDismissed');
  const { data: isDismissed = true } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await adapters.keyValueStore.getItem(storageKey)) !== null,
    staleTime: Infinity,
  });

  function dismissOffer(): void {
    queryClient.setQueryData(QUERY_KEY, true);
    adapters.keyValueStore.setItem(storageKey, 'true').catch(adapters.crashReporter.recordError);
  }

  return { isOffered: !isDismissed && !hasHomeArea, dismissOffer };
}
