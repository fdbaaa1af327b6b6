import { tripQueryKeys } from '@/lib/database/queryKeys';
import type { Position } from '@/lib/geometry';

export const findTripsQueryKeys = {
  scan: ['findTrips', 'scan'] as const,
  places: (positions: Position[]) => ['findTrips', 'places', positions] as const,
  tripDates: [...tripQueryKeys.collection, 'dates'] as const,
};
