import type { QueryClient } from '@tanstack/react-query';

import { tripQueryKeys } from '../database/queryKeys';

export const postcardQueryKeys = {
  // Local queries share the trips' prefix, because deleting a trip removes its spots and drafts.
  drafts: [...tripQueryKeys.collection, 'postcardDrafts'] as const,
  tripsWithSpots: [...tripQueryKeys.collection, 'postcardTrips'] as const,
  spot: (spotId: string) => [...tripQueryKeys.collection, 'postcardSpot', spotId] as const,
  /** Prefix of the queries that a new order or a status change makes stale. */
  orders: ['postcards', 'orders'] as const,
  orderList: ['postcards', 'orders', 'list'] as const,
  order: (postcardId: string) => ['postcards', 'orders', 'detail', postcardId] as const,
  quota: ['postcards', 'orders', 'quota'] as const,
  wasOrdered: (draftId: string) => ['postcards', 'wasOrdered', draftId] as const,
  addressRules: ['postcards', 'addressRules'] as const,
  notificationPoll: ['postcards', 'notificationPoll'] as const,
};

export function invalidateDraftQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would keep the result of a first fetch that began before the commit.
  void queryClient.cancelQueries({ queryKey: postcardQueryKeys.drafts });
  return queryClient.invalidateQueries({ queryKey: postcardQueryKeys.drafts });
}

export function invalidateOrderQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: postcardQueryKeys.orders });
}
