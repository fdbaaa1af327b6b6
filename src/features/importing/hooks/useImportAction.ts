import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';

/** Wraps an asynchronous action of the ImportStore, and shows its failure. */
export function useImportAction<Input = void>(
  action: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  return useMutation<void, Error, Input>({
    mutationFn: action,
    onError: useErrorToast(strings.importing.errors),
  });
}
