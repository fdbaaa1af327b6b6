import { ApiError, AppError, getErrorCode, NetworkError } from '@/lib/errors';
import type { OutboxItem } from '@/lib/outbox/types';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/timeZones';

const BACKOFF_MINUTES = [0.5, 2, 10];
const MAX_ATTEMPTS = 8;

function isPermanentError(error: unknown): boolean {
  if (error instanceof ApiError)
    return error.status < 500 && ![401, 408, 429].includes(error.status);
  return error instanceof AppError && !(error instanceof NetworkError);
}

/** Returns `item` after an attempt that failed with `error` at `nowMs`. */
export function recordFailure(item: OutboxItem, error: unknown, nowMs: number): OutboxItem {
  const attempts = item.attempts + 1;
  const isErrorPermanent = isPermanentError(error);
  const backoffMinutes = BACKOFF_MINUTES[item.attempts];
  const backoffMs = backoffMinutes ? backoffMinutes * MINUTE_MS : HOUR_MS;
  const nextAttemptAt = isErrorPermanent || attempts >= MAX_ATTEMPTS ? null : nowMs + backoffMs;
  return { ...item, attempts, nextAttemptAt, lastError: getErrorCode(error), isErrorPermanent };
}

/** Makes `item` due at once, unless its error is permanent. */
export function skipBackoff(item: OutboxItem): OutboxItem {
  return item.isErrorPermanent || item.nextAttemptAt === 0 ? item : { ...item, nextAttemptAt: 0 };
}

export function hasFailed(item: OutboxItem): boolean {
  return item.nextAttemptAt === null;
}
