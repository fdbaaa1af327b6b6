import { groupAssetsByDay } from '@/features/library';

import type { DetectedTrip, ExistingTripMatch, TripDate, TripProposal } from '../types';
import { findCoverAsset, preselectAssets } from './preselection';
import { findMostFrequent } from './sequences';

/** Returns a proposal for each of `trips` that has a photo to preselect, newest first. */
export function buildProposals(trips: DetectedTrip[]): TripProposal[] {
  const proposals = trips.flatMap((trip, index) => {
    const days = groupAssetsByDay(trip.assets, trip.timeZone);
    const startDate = days[0]?.date;
    const endDate = days.at(-1)?.date;
    const preselectedAssets = preselectAssets(days);
    const coverAsset = findCoverAsset(preselectedAssets, trip.assets);
    if (!startDate || !endDate || !coverAsset) return [];
    return { ...trip, id: String(index), days, startDate, endDate, preselectedAssets, coverAsset };
  });
  return proposals.reverse();
}

/**
 * Separates the proposals on whose dates a trip has a spot. Dates also recognise a trip made on
 * another phone or with the app's camera, whose spots have no asset id of this library.
 */
export function partitionProposals(
  proposals: TripProposal[],
  tripDates: TripDate[],
): { newProposals: TripProposal[]; matches: ExistingTripMatch[] } {
  const newProposals: TripProposal[] = [];
  const matches: ExistingTripMatch[] = [];
  for (const proposal of proposals) {
    const sharedDates = tripDates.filter(
      ({ date }) => proposal.startDate <= date && date <= proposal.endDate,
    );
    const bestTripId = findMostFrequent(sharedDates.map(({ tripId }) => tripId));
    const trip = sharedDates.find(({ tripId }) => tripId === bestTripId);
    if (trip) matches.push({ proposal, tripId: trip.tripId, title: trip.title });
    else newProposals.push(proposal);
  }
  return { newProposals, matches };
}
