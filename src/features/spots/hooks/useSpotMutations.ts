import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toast } from 'sonner-native';

import type { EditRecipe, Spot } from '@/lib/database/types';
import { deleteSpots, type SpotChanges, updateSpots } from '@/lib/journal/spotEdits';
import { updateTrip } from '@/lib/journal/tripEdits';
import { useUserScope } from '@/lib/session/hooks';
import type { UserScope } from '@/lib/session/userScope';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';
import { playSuccessHaptic } from '@/shared/utils/haptics';

import { applySpotRecipe } from '../services/applySpotRecipe';

type SpotMutation<Variables = void> = UseMutationResult<void, Error, Variables>;

/** Reports success and failure to the user, also after the calling component has unmounted. */
function useSpotMutation<Variables = void>(
  save: (scope: UserScope, variables: Variables) => Promise<void>,
  successMessage?: string,
): SpotMutation<Variables> {
  const scope = useUserScope();
  const showError = useErrorToast(strings.importing.errors);
  return useMutation<void, Error, Variables>({
    mutationFn: (variables) => save(scope, variables),
    onSuccess() {
      playSuccessHaptic();
      if (successMessage) toast.success(successMessage);
    },
    onError: showError,
  });
}

export function useUpdateSpot(spot: Spot): SpotMutation<SpotChanges> {
  return useSpotMutation((scope, changes) => updateSpots(scope, [spot.id], () => changes));
}

export function useApplySpotRecipe(spot: Spot): SpotMutation<EditRecipe | null> {
  return useSpotMutation((scope, recipe) => applySpotRecipe(scope, spot, recipe));
}

export function useSetCoverSpot(spot: Spot): SpotMutation {
  return useSpotMutation(
    (scope) => updateTrip(scope, spot.tripId, { coverSpotId: spot.id }),
    strings.spots.coverSet,
  );
}

export function useDeleteSpot(spot: Spot): SpotMutation {
  return useSpotMutation((scope) => deleteSpots(scope, [spot.id]), strings.spots.deletion.done);
}
