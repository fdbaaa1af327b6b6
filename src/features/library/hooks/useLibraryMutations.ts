import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/lib/runtime';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';

import { libraryQueryKeys } from './useLibraryDays';

/** Opens the system's picker of accessible photos, then reloads the library. */
export function useAccessPicker(): UseMutationResult<void, Error, void> {
  const { photoLibrary } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation<void>({
    mutationFn: () => photoLibrary.presentAccessPicker(),
    // Android emits no library change when only the permission changes.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: libraryQueryKeys.days }),
    onError: useErrorToast(),
  });
}

/** Resolves an asset id to its original file, which can take a download. */
export function useAssetFile(): UseMutationResult<string, Error, string> {
  const { photoLibrary } = useAdapters();
  return useMutation<string, Error, string>({
    mutationFn: (assetId) => photoLibrary.getAssetFileUri(assetId),
    onError: useErrorToast(strings.library.errors),
  });
}
