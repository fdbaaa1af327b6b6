import { useQuery } from '@tanstack/react-query';

import type { Reader } from '@/lib/database/database';
import { tripQueryKeys } from '@/lib/database/queryKeys';
import { findSpot } from '@/lib/database/spotRepository';
import { findTrip } from '@/lib/database/tripRepository';
import type { Spot, Trip } from '@/lib/database/types';
import type { OutboxPayload } from '@/lib/outbox/types';
import { useUserScope } from '@/lib/session/hooks';

interface ItemRecords {
  trip?: Trip;
  spot?: Spot | null;
}

async function findItemRecords(
  reader: Reader,
  { tripId, spotId }: OutboxPayload,
): Promise<ItemRecords> {
  const trip = tripId ? await findTrip(reader, tripId) : undefined;
  const spot = spotId ? await findSpot(reader, spotId) : null;
  return { trip, spot };
}

/** Returns the trip and the spot that an Outbox item names, where it names any. */
export function useItemRecords(payload: OutboxPayload): ItemRecords {
  const { database } = useUserScope();
  const { data } = useQuery({
    queryKey: [...tripQueryKeys.collection, 'outboxItem', payload],
    queryFn: () => database.read((reader) => findItemRecords(reader, payload)),
  });
  return data ?? {};
}
