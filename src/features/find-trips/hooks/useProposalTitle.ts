import { useQuery } from '@tanstack/react-query';

import type { Position } from '@/lib/geometry';
import { geocodePosition, type Place } from '@/lib/journal/places';
import { useUserScope } from '@/lib/session/hooks';

import type { TripProposal } from '../types';
import { formatProposalTitle } from '../utils/proposalFormat';
import { pickEvenly } from '../utils/sequences';
import { findTripsQueryKeys } from './queryKeys';

const MAX_GEOCODED_POSITIONS = 8;

/** Rounds to about 1 km: these positions reach the server before the user has accepted the trip. */
function roundPosition({ lat, lon }: Position): Position {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

/** Until geocoding succeeds, `places` is empty and `title` names the month. */
export function useProposalTitle(proposal: TripProposal): { title: string; places: Place[] } {
  const scope = useUserScope();
  const { overnightPositions, startDate } = proposal;
  const positions = pickEvenly(overnightPositions, MAX_GEOCODED_POSITIONS).map(roundPosition);
  const { data: places = [] } = useQuery({
    queryKey: findTripsQueryKeys.places(positions),
    queryFn: () => Promise.all(positions.map((position) => geocodePosition(scope, position))),
    staleTime: Infinity,
  });
  return { title: formatProposalTitle(places, startDate), places };
}
