import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { toast } from 'sonner-native';

import { useSessionState, useUserScope } from '@/lib/session/hooks';
import { deleteUserData } from '@/lib/session/userScope';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';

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
      await scope.api.DELETE('/me');
      await endSession(scope);
      await deleteUserData(scope.adapters, scope.userId);
      await scope.adapters.fileExporter.deleteArchive();
      await Image.clearDiskCache();
    },
    onSuccess: () => toast.success(strings.account.deletion.done),
    onError: useErrorToast(),
  });
}
