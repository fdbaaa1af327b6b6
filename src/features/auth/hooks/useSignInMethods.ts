import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '@/lib/api/client';
import { useUserScope } from '@/lib/session/hooks';

import type { SignInMethod } from '../types';
import { authKeys } from './queryKeys';

export function useSignInMethods(): UseQueryResult<SignInMethod[]> {
  const { api } = useUserScope();
  return useQuery({
    queryKey: authKeys.signInMethods,
    queryFn: async () => (await readData(api.GET('/me/sign-in-methods'))).items,
  });
}
