import { ApiError, NetworkError } from '@/lib/errors';
import { NO_ATTEMPTS } from '@/lib/outbox/outbox';
import { DAY_MS, HOUR_MS } from '@/lib/time/timeZones';

import {
  ConflictError,
  getRemainingBackoffMs,
  hasFailed,
  recordFailure,
  skipBackoff,
} from './retryPolicy';

const NOW_MS = Date.parse('2024-05-01T09:00:00Z');
const TIMEOUT_ERROR = new NetworkError('timeout');

function failItem(error, attemptCount = 1) {
  let item = NO_ATTEMPTS;
  while (item.attempts < attemptCount) item = recordFailure(item, error, NOW_MS);
  return item;
}

test.each([
  [1, 30_000],
  [2, 120_000],
  [3, 600_000],
  [4, HOUR_MS],
  [7, HOUR_MS],
])('after %i failed attempts the backoff is %i ms', (attemptCount, expectedMs) => {
  expect(getRemainingBackoffMs(failItem(TIMEOUT_ERROR, attemptCount), NOW_MS)).toBe(expectedMs);
});

test('the eighth failed attempt marks the item as an error', () => {
  expect(hasFailed(failItem(TIMEOUT_ERROR, 8))).toBe(true);
});

test.each([408, 429, 500, 503])('status %i is retried', (status) => {
  expect(hasFailed(failItem(new ApiError(status, 'code', 'message')))).toBe(false);
});

test.each([400, 404, 413, 422])('status %i marks the item as an error at once', (status) => {
  expect(hasFailed(failItem(new ApiError(status, 'code', 'message')))).toBe(true);
});

test('a first conflict is resent without a backoff', () => {
  expect(getRemainingBackoffMs(failItem(new ConflictError('clock_skew', 'id')), NOW_MS)).toBe(0);
});

test('a repeated conflict backs off', () => {
  const item = failItem(new ConflictError('clock_skew', 'id'), 2);

  expect(getRemainingBackoffMs(item, NOW_MS)).toBe(120_000);
});

test('a clock that is set back a day does not extend a backoff', () => {
  expect(getRemainingBackoffMs(failItem(TIMEOUT_ERROR), NOW_MS - DAY_MS)).toBe(0);
});

test('skipBackoff makes an item due after 8 transient failures', () => {
  expect(getRemainingBackoffMs(skipBackoff(failItem(TIMEOUT_ERROR, 8)), NOW_MS)).toBe(0);
});

test('skipBackoff keeps a permanent error', () => {
  expect(hasFailed(skipBackoff(failItem(new ApiError(422, 'code', 'message'))))).toBe(true);
});
