import { tripQueryKeys } from '@/lib/database/queryKeys';
import { listTrips } from '@/lib/database/tripRepository';
import { loadTripJournal } from '@/lib/journal/tripJournal';
import type { UserScope } from '@/lib/session/userScope';

import type { TravelSummary, TripSummary } from '../types';
import { summarizeTravel, summarizeTrip } from '../utils/travelSummary';

export const profileQueryKeys = {
  travelSummary: [...tripQueryKeys.collection, 'travelSummary'] as const,
  tripSummary: (tripId: string) => [...tripQueryKeys.detail(tripId), 'summary'] as const,
};

/** Reads the trip's spots only if a commit has changed the trip since the previous call. */
function loadTripSummary(scope: UserScope, tripId: string): Promise<TripSummary | null> {
  return scope.queryClient.query({
    queryKey: profileQueryKeys.tripSummary(tripId),
    async queryFn() {
      const journal = await scope.database.read((reader) => loadTripJournal(reader, tripId));
      return journal && summarizeTrip(journal);
    },
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

export async function loadTravelSummary(scope: UserScope): Promise<TravelSummary> {
  const summaries: TripSummary[] = [];
  // One trip at a time bounds the spots in memory, and lets writes run in between.
  for (const trip of await scope.database.read(listTrips)) {
    const summary = await loadTripSummary(scope, trip.id);
    if (summary) summaries.push(summary);
  }
  return summarizeTravel(summaries);
}
