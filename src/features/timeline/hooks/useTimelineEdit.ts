import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toast } from 'sonner-native';

import { useUserScope } from '@/lib/session/hooks';
import type { UserScope } from '@/lib/session/userScope';
import { useErrorToast } from '@/shared/hooks/useErrorToast';
import { playSuccessHaptic } from '@/shared/utils/haptics';

interface TimelineEditOptions<Input> {
  save: (scope: UserScope, input: Input) => Promise<void>;
  successMessage: string;
  onSuccess?: () => void;
}

/** Wraps an edit of several spots in a mutation that tells the user its outcome. */
export function useTimelineEdit<Input = void>({
  save,
  successMessage,
  onSuccess,
}: TimelineEditOptions<Input>): UseMutationResult<void, Error, Input> {
  const scope = useUserScope();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: (input: Input) => save(scope, input),
    onSuccess() {
      playSuccessHaptic();
      toast.success(successMessage);
      onSuccess?.();
    },
    onError: (error) => showError(error),
  });
}
