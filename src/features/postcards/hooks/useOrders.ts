import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { toast } from 'sonner-native';

import { postcardQueryKeys } from '@/lib/postcards/queryKeys';
import type { Postcard } from '@/lib/postcards/types';
import { useUserScope } from '@/lib/session/hooks';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';

import {
  cancelOrder,
  checkOrderExists,
  fetchOrder,
  fetchOrderPage,
  fetchQuota,
  type OrderPage,
} from '../services/orders';
import type { PostcardQuota } from '../types';
import { getRefetchIntervalMs } from '../utils/orderStatus';

function flattenPages(data: InfiniteData<OrderPage> | undefined): Postcard[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** The orders, newest first. They refresh while the calling screen is focused. */
export function useOrders(): UseInfiniteQueryResult<Postcard[]> {
  const scope = useUserScope();
  return useInfiniteQuery({
    queryKey: postcardQueryKeys.orderList,
    queryFn: ({ pageParam }) => fetchOrderPage(scope, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    refetchInterval: ({ state }) => getRefetchIntervalMs(flattenPages(state.data)),
    subscribed: useIsFocused(),
  });
}

/** With `isCacheOnly`, the data arrives when the Outbox stores the server's response. */
export function useOrder(
  postcardId: string,
  { isCacheOnly = false } = {},
): UseQueryResult<Postcard> {
  const scope = useUserScope();
  return useQuery({
    queryKey: postcardQueryKeys.order(postcardId),
    queryFn: () => fetchOrder(scope, postcardId),
    refetchInterval: ({ state }) => getRefetchIntervalMs(state.data ? [state.data] : []),
    enabled: !isCacheOnly,
  });
}

/** Whether `draftId` was already an order when the caller mounted. Sending it later changes nothing. */
export function useWasOrdered(draftId: string): UseQueryResult<boolean> {
  const scope = useUserScope();
  return useQuery({
    queryKey: postcardQueryKeys.wasOrdered(draftId),
    queryFn: () => checkOrderExists(scope, draftId),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useQuota(): UseQueryResult<PostcardQuota> {
  const scope = useUserScope();
  return useQuery({
    queryKey: postcardQueryKeys.quota,
    queryFn: () => fetchQuota(scope),
  });
}

export function useCancelOrder(postcardId: string): UseMutationResult<Postcard, unknown, void> {
  const scope = useUserScope();
  return useMutation({
    mutationFn: () => cancelOrder(scope, postcardId),
    onSuccess({ status }) {
      if (status !== 'cancelled') toast.error(strings.postcards.order.cancelTooLate);
    },
    onError: useErrorToast(strings.postcards.errors),
  });
}
