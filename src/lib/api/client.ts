import createClient, { type Client } from 'openapi-fetch';

import type { Adapters } from '../adapters/adapters';
import { AppError, NetworkError } from '../errors';
import type { paths } from './schema.generated';
import { getAuthorizationHeaders, sendRequest, type SessionBinding } from './transport';

const REQUEST_TIMEOUT_MS = 30_000;

/** Every call rejects with ApiError or NetworkError unless it succeeds. */
export type ApiClient = Client<paths>;

/** Without `session`, the client calls the routes that need no sign-in. */
export function createApiClient(
  adapters: Pick<Adapters, 'apiUrl' | 'fetch'>,
  session?: SessionBinding,
): ApiClient {
  return createClient<paths>({
    baseUrl: adapters.apiUrl,
    headers: session && getAuthorizationHeaders(session.token),
    fetch: (request) =>
      sendRequest((signal) => adapters.fetch(request, { signal }), REQUEST_TIMEOUT_MS, session),
  });
}

/** Returns the response body of an ApiClient call. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call.catch((error: unknown) => {
    // The connection can also break after the headers have arrived.
    throw error instanceof AppError
      ? error
      : new NetworkError(`body is unreadable: ${String(error)}`);
  });
  if (data === undefined) throw new NetworkError('response body is empty');
  return data;
}
