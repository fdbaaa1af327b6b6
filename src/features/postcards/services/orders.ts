import { readData } from '@/lib/api/client';
import { ApiError } from '@/lib/errors';
import { invalidateOrderQueries } from '@/lib/postcards/queryKeys';
import type { Postcard } from '@/lib/postcards/types';
import type { UserScope } from '@/lib/session/userScope';

import type { PostcardQuota } from '../types';

export interface OrderPage {
  items: Postcard[];
  nextCursor: string | null;
}

export function fetchOrderPage({ api }: UserScope, cursor: string | undefined): Promise<OrderPage> {
  return readData(api.GET('/postcards', { params: { query: { cursor } } }));
}

export function fetchOrder({ api }: UserScope, id: string): Promise<Postcard> {
  return readData(api.GET('/postcards/{id}', { params: { path: { id } } }));
}

export async function checkOrderExists(scope: UserScope, id: string): Promise<boolean> {
  try {
    await fetchOrder(scope, id);
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return false;
    throw error;
  }
}

export function fetchQuota({ api }: UserScope): Promise<PostcardQuota> {
  return readData(api.GET('/postcards/quota'));
}

/** Returns the order. A status other than `cancelled` means that it was too late. */
export async function cancelOrder({ api, queryClient }: UserScope, id: string): Promise<Postcard> {
  const postcard = await readData(api.POST('/postcards/{id}/cancel', { params: { path: { id } } }));
  await invalidateOrderQueries(queryClient);
  return postcard;
}
