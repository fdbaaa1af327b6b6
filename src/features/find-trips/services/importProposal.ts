import { importAssets, type ImportProgress } from '@/features/importing';
import type { LibraryAsset } from '@/lib/adapters/photoLibrary';
import { listSpots } from '@/lib/database/spotRepository';
import { createTrip, deleteTrip, updateTrip } from '@/lib/journal/tripEdits';
import type { UserScope } from '@/lib/session/userScope';

import type { ProposalImport, TripProposal } from '../types';

export interface ProposalImportRequest {
  title: string;
  selectedAssets: LibraryAsset[];
  /** The trip of an earlier attempt, which then receives the photos. Null creates a trip. */
  tripId: string | null;
}

/** Imports the selection into a private trip. A trip that receives no photo is deleted again. */
export async function importProposal(
  scope: UserScope,
  { assets, timeZone, coverAsset }: TripProposal,
  request: ProposalImportRequest,
  options: { signal: AbortSignal; onProgress: (progress: ImportProgress) => void },
): Promise<ProposalImport> {
  const tripId = request.tripId ?? (await createTrip(scope, { title: request.title, timeZone })).id;
  const selectedIds = new Set(request.selectedAssets.map(({ id }) => id));
  // In time order, so that a photo without an EXIF time takes that of its real neighbour.
  const sortedAssets = assets.filter(({ id }) => selectedIds.has(id));
  const { failures } = await importAssets(scope, tripId, sortedAssets, options);

  const spots = await scope.database.read((reader) => listSpots(reader, tripId));
  if (spots.length === 0) {
    await deleteTrip(scope, tripId);
    return { tripId: null, savedCount: 0, failures };
  }
  const coverSpot = spots.find((spot) => spot.libraryAssetId === coverAsset.id);
  if (coverSpot) await updateTrip(scope, tripId, { coverSpotId: coverSpot.id });
  return { tripId, savedCount: spots.length, failures };
}
