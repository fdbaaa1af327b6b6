import type { UseMutationResult } from '@tanstack/react-query';

import type { EditRecipe, Spot } from '@/lib/database/types';
import { deleteSpots, type SpotChanges, updateSpots } from '@/lib/journal/spotEdits';
import { updateTrip } from '@/lib/journal/tripEdits';
import { strings } from '@/shared/constants/strings';
import { useJournalEdit } from '@/shared/hooks/useJournalEdit';

import { applySpotRecipe } from '../services/applySpotRecipe';

type SpotMutation<Variables = void> = UseMutationResult<void, Error, Variables>;

export function useUpdateSpot(spot: Spot): SpotMutation<SpotChanges> {
  return useJournalEdit({ save: (scope, changes) => updateSpots(scope, [spot.id], () => changes) });
}

export function useApplySpotRecipe(spot: Spot): SpotMutation<EditRecipe | null> {
  return useJournalEdit({ save: (scope, recipe) => applySpotRecipe(scope, spot, recipe) });
}

export function useSetCoverSpot(spot: Spot): SpotMutation {
  return useJournalEdit({
    save: (scope) => updateTrip(scope, spot.tripId, { coverSpotId: spot.id }),
    successMessage: strings.spots.coverSet,
  });
}

export function useDeleteSpot(spot: Spot): SpotMutation {
  return useJournalEdit({
    save: (scope) => deleteSpots(scope, [spot.id]),
    successMessage: strings.spots.deletion.done,
  });
}
