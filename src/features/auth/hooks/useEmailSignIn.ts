import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createApiClient, readData } from '@/lib/api/client';
import type { ApiSchemas } from '@/lib/api/types';
import { useAdapters } from '@/lib/runtime';
import { useSessionState } from '@/lib/session/hooks';

export function useRequestCode(): UseMutationResult<unknown, Error, ApiSchemas['EmailInput']> {
  const api = createApiClient(useAdapters());
  return useMutation({ mutationFn: (body) => api.POST('/auth/email/request', { body }) });
}

export function useVerifyCode(): UseMutationResult<void, Error, ApiSchemas['EmailCodeInput']> {
  const api = createApiClient(useAdapters());
  const { startSession } = useSessionState();
  return useMutation({
    mutationFn: async (body) =>
      startSession(await readData(api.POST('/auth/email/verify', { body }))),
  });
}
