import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toast } from 'sonner-native';

import { useUserScope } from '@/lib/session/hooks';
import type { UserScope } from '@/lib/session/userScope';

import { playSuccessHaptic } from '../utils/haptics';
import { useErrorToast } from './useErrorToast';

interface JournalEditOptions<Input> {
  save: (scope: UserScope, input: Input) => Promise<void>;
  successMessage?: string;
  onSuccess?: () => void;
}

/** Wraps an edit in a mutation that shows its outcome, also after the caller has unmounted. */
export function useJournalEdit<Input = void>({
  save,
  successMessage,
  onSuccess,
}: JournalEditOptions<Input>): UseMutationResult<void, Error, Input> {
  const scope = useUserScope();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: (input: Input) => save(scope, input),
    onSuccess() {
      playSuccessHaptic();
      if (successMessage) toast.success(successMessage);
      onSuccess?.();
    },
    onError: (error) => showError(error),
  });
}
