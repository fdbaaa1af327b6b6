import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toast } from 'sonner-native';

import { useSessionState, useUserScope } from '@/lib/session/hooks';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';

import { deleteLocalAccount, deleteServerAccount } from '../services/accountDeletion';
import { revokeToken } from '../services/revokeToken';

/** Ends the session before any request, so that a slow or absent network cannot delay it. */
export function useSignOut(): UseMutationResult<void, unknown, void> {
  const scope = useUserScope();
  const { endSession } = useSessionState();
  return useMutation({
    async mutationFn() {
      await endSession(scope);
      await Promise.all([
        revokeToken(scope.adapters, scope.session.token),
        scope.adapters.fileExporter.deleteArchive(),
      ]);
    },
    onError: useErrorToast(),
  });
}

/** Deletes the phone's copy only after the server has confirmed the deletion. */
export function useDeleteAccount(): UseMutationResult<void, unknown, void> {
  const scope = useUserScope();
  const { endSession } = useSessionState();
  return useMutation({
    async mutationFn() {
      await deleteServerAccount(scope);
      await endSession(scope);
      await deleteLocalAccount(scope.adapters, scope.userId);
    },
    onSuccess: () => toast.success(strings.account.deletion.done),
    onError: useErrorToast(),
  });
}
