import type { Postcard } from '@/lib/postcards/types';

// The partner accepts or refuses a new order within seconds. Later changes take hours.
const UNACCEPTED_REFETCH_INTERVAL_MS = 5000;
const ACCEPTED_REFETCH_INTERVAL_MS = 30_000;

export function isInProgress({ status }: Postcard): boolean {
  return status === 'submitted' || status === 'printing';
}

export function canResend({ status }: Postcard): boolean {
  return status === 'failed' || status === 'cancelled';
}

/** Returns whether the order failed for a reason that another address may remove. */
export function hasAddressFailure({ status, failureReason }: Postcard): boolean {
  return (
    status === 'failed' && failureReason !== 'content_rejected' && failureReason !== 'print_error'
  );
}

/** Returns how often a screen that shows `postcards` refetches them. */
export function getRefetchIntervalMs(postcards: Postcard[]): number | false {
  const activeOrders = postcards.filter(isInProgress);
  if (activeOrders.length === 0) return false;
  return activeOrders.some((postcard) => postcard.providerOrderId === null)
    ? UNACCEPTED_REFETCH_INTERVAL_MS
    : ACCEPTED_REFETCH_INTERVAL_MS;
}
