import type { Adapters } from '@/lib/adapters/adapters';
import { createApiClient } from '@/lib/api/client';
import { getAuthorizationHeaders } from '@/lib/api/transport';
import { AppError } from '@/lib/errors';

/**
 * Revokes the token of a session that has ended. A failed request is ignored: the phone no longer
 * stores `token`, and the server expires it.
 */
export async function revokeToken(adapters: Adapters, token: string): Promise<void> {
  const headers = getAuthorizationHeaders(token);
  try {
    await createApiClient(adapters).POST('/auth/logout', { headers });
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
  }
}
