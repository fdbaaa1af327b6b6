import { ApiError, NetworkError } from '../errors';
import type { ApiSchemas } from './types';

const SERVER_TIME_HEADER = 'X-Server-Time';

/** Ties requests to one session. */
export interface SessionBinding {
  token: string;
  /** Aborts when the session ends. */
  signal: AbortSignal;
  onServerTime(serverTimeMs: number): void;
  onUnauthorized(): void;
}

function throwNetworkError(cause: unknown): never {
  throw new NetworkError(`request failed: ${String(cause)}`);
}

/**
 * Calls `send` and returns its successful response.
 * Throws ApiError for the server's error responses, and NetworkError for anything else.
 */
export async function sendRequest(
  send: (signal: AbortSignal) => Promise<Response>,
  timeoutMs: number,
  session?: SessionBinding,
): Promise<Response> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const signal = session ? AbortSignal.any([timeoutSignal, session.signal]) : timeoutSignal;
  const response = await send(signal).catch(throwNetworkError);

  // A captive portal or a proxy can answer with any status, but never with this header.
  const serverTime = response.headers.get(SERVER_TIME_HEADER);
  if (!serverTime) {
    throw new NetworkError(`response with status ${response.status} lacks ${SERVER_TIME_HEADER}`);
  }
  session?.onServerTime(Number(serverTime));
  if (response.ok) return response;

  const body: unknown = await response.json().catch(throwNetworkError);
  const { code, message, fields } = body as ApiSchemas['ErrorResponse'];
  if (response.status === 401) session?.onUnauthorized();
  throw new ApiError(response.status, code, message, fields ?? {});
}

export function getAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}
