import type { QueryClient } from '@tanstack/react-query';

/** Queries under these keys refresh after each transaction that changes their trips. */
export const tripQueryKeys = {
  /** Prefix of queries that read several trips. */
  collection: ['trips', 'collection'] as const,
  /** Prefix of queries that read one trip or its spots. */
  detail: (tripId: string) => ['trips', 'detail', tripId] as const,
};

export function invalidateTripQueries(queryClient: QueryClient, tripIds: Set<string>): void {
  for (const queryKey of [tripQueryKeys.collection, ...[...tripIds].map(tripQueryKeys.detail)]) {
    // Invalidation alone would keep the result of a first fetch that began before the commit.
    void queryClient.cancelQueries({ queryKey });
    void queryClient.invalidateQueries({ queryKey });
  }
}
