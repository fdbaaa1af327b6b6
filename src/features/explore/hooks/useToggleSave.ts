import { useMutation } from '@tanstack/react-query';

import { useUserScope } from '@/lib/session/hooks';
import type { UserScope } from '@/lib/session/userScope';
import { useErrorToast } from '@/shared/hooks/useErrorToast';
import { playSuccessHaptic } from '@/shared/utils/haptics';

import { setSaveState } from '../services/loadedListings';
import { sendSaveState } from '../services/publicTrips';
import { exploreQueryKeys } from '../services/queryKeys';
import type { SaveState } from '../types';
import { reloadSavedTrips } from './useTripLists';

function invertSaveState({ isSaved, saveCount }: SaveState): SaveState {
  return { isSaved: !isSaved, saveCount: saveCount + (isSaved ? -1 : 1) };
}

/** A request that began before the save would overwrite it. A next page overwrites nothing. */
function restartActiveRefetches({ queryClient }: UserScope): Promise<void> {
  return queryClient.refetchQueries({
    queryKey: exploreQueryKeys.persisted,
    fetchStatus: 'fetching',
    predicate: (query) => !query.state.fetchMeta?.fetchMore,
  });
}

/** Returns a handler that saves or unsaves a trip optimistically, and rolls back on failure. */
export function useToggleSave(shareSlug: string): (currentState: SaveState) => void {
  const scope = useUserScope();
  const showError = useErrorToast();
  const mutationKey = ['saveTrip', shareSlug];

  const { mutate } = useMutation({
    mutationKey,
    // Mutations with one scope id are sent in order, so the last tap wins on the server.
    scope: { id: `saveTrip/${shareSlug}` },
    mutationFn: (requestedState: SaveState) => sendSaveState(scope, shareSlug, requestedState),
    onMutate: (requestedState) => setSaveState(scope, shareSlug, requestedState),
    onSettled: (confirmedState, error, requestedState) => {
      const isSuperseded = scope.queryClient.isMutating({ mutationKey }) > 1;
      if (isSuperseded || scope.session.signal.aborted) return;
      setSaveState(scope, shareSlug, confirmedState ?? invertSaveState(requestedState));
      if (error) {
        showError(error);
        void scope.queryClient.invalidateQueries({ queryKey: exploreQueryKeys.persisted });
      } else {
        void restartActiveRefetches(scope);
        void reloadSavedTrips(scope);
      }
    },
  });

  return function toggleSave(currentState) {
    mutate(invertSaveState(currentState));
    if (!currentState.isSaved) playSuccessHaptic();
  };
}
