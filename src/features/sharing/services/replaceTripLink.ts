import { readData } from '@/lib/api/client';
import { saveTrip } from '@/lib/database/tripRepository';
import { requireTrip } from '@/lib/journal/tripEdits';
import type { UserScope } from '@/lib/session/userScope';

/** Closes the trip's link on the server, and stores the new one. */
export async function replaceTripLink({ api, database }: UserScope, tripId: string): Promise<void> {
  const { shareSlug, shareUrl, saveCount, revision } = await readData(
    api.POST('/trips/{id}/share-slug', { params: { path: { id: tripId } } }),
  );
  await database.write(async (transaction) => {
    const trip = await requireTrip(transaction, tripId);
    if (revision < trip.revision) return;
    await saveTrip(transaction, { ...trip, shareSlug, shareUrl, saveCount, revision });
  });
}
