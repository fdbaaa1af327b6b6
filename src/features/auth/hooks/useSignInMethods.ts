import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readData } from '@/lib/api/client';
import type { ApiSchemas } from '@/lib/api/types';
import { useUserScope } from '@/lib/session/hooks';
import type { UserScope } from '@/lib/session/userScope';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';
import { playSuccessHaptic } from '@/shared/utils/haptics';

import { addFacebookMethod, addPasskeyMethod } from '../services/providerLinking';
import type { OptionalProvider, SignInMethod } from '../types';
import { authQueryKeys } from './queryKeys';

function refetchMethods({ queryClient }: UserScope): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: authQueryKeys.signInMethods });
}

export function useSignInMethods(): UseQueryResult<SignInMethod[]> {
  const { api } = useUserScope();
  return useQuery({
    queryKey: authQueryKeys.signInMethods,
    queryFn: async () => (await readData(api.GET('/me/sign-in-methods'))).items,
  });
}

export function useAddEmailMethod(): UseMutationResult<
  unknown,
  Error,
  ApiSchemas['EmailCodeInput']
> {
  const scope = useUserScope();
  return useMutation({
    mutationFn: (body) => scope.api.POST('/me/sign-in-methods/email', { body }),
    onSuccess: playSuccessHaptic,
    onSettled: () => refetchMethods(scope),
  });
}

export function useAddProviderMethod(): UseMutationResult<
  SignInMethod | null,
  unknown,
  OptionalProvider
> {
  const scope = useUserScope();
  return useMutation({
    mutationFn: (provider) =>
      provider === 'facebook' ? addFacebookMethod(scope) : addPasskeyMethod(scope),
    onSuccess(addedMethod) {
      if (addedMethod) playSuccessHaptic();
    },
    onError: useErrorToast(strings.auth.errors),
    onSettled: () => refetchMethods(scope),
  });
}

export function useRemoveMethod(): UseMutationResult<unknown, unknown, string> {
  const scope = useUserScope();
  return useMutation({
    mutationFn: (id) => scope.api.DELETE('/me/sign-in-methods/{id}', { params: { path: { id } } }),
    onError: useErrorToast(strings.auth.errors),
    onSettled: () => refetchMethods(scope),
  });
}
