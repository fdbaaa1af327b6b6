import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { readData } from '../api/client';
import type { ApiSchemas } from '../api/types';
import { useSessionState, useUserScope } from './hooks';

export function useUpdateProfile(): UseMutationResult<void, Error, ApiSchemas['ProfileInput']> {
  const { api } = useUserScope();
  const { updateUser } = useSessionState();
  return useMutation({
    mutationFn: async (body) => updateUser(await readData(api.PATCH('/me', { body }))),
  });
}
