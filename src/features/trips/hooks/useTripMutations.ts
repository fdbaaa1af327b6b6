import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Trip } from '@/lib/database/types';
import {
  createTrip,
  deleteTrip,
  type NewTrip,
  type TripChanges,
  updateTrip,
} from '@/lib/journal/tripEdits';
import { useUserScope } from '@/lib/session/hooks';

export function useCreateTrip(): UseMutationResult<Trip, Error, NewTrip> {
  const scope = useUserScope();
  return useMutation({ mutationFn: (fields) => createTrip(scope, fields) });
}

export function useUpdateTrip(tripId: string): UseMutationResult<void, Error, TripChanges> {
  const scope = useUserScope();
  return useMutation({ mutationFn: (changes) => updateTrip(scope, tripId, changes) });
}

export function useDeleteTrip(tripId: string): UseMutationResult<void, Error, void> {
  const scope = useUserScope();
  return useMutation({ mutationFn: () => deleteTrip(scope, tripId) });
}
