import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ViewfinderHandle } from '@/lib/adapters/camera';
import { useUserScope } from '@/lib/session/hooks';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';

import { capturePhoto } from '../services/capturePhoto';
import type { CameraCapture } from '../types';

export type CaptureMutation = UseMutationResult<CameraCapture, Error, ViewfinderHandle>;

/** Holds the latest capture as `data`, and deletes its file on `reset` or unmount. */
export function useCameraCapture(): CaptureMutation {
  const scope = useUserScope();
  const { files, crashReporter } = scope.adapters;
  const capture = useMutation<CameraCapture, Error, ViewfinderHandle>({
    mutationFn: (viewfinder) => capturePhoto(scope, viewfinder),
    onError: useErrorToast(strings.importing.errors),
  });

  const uri = capture.data?.uri;
  useEffect(() => {
    if (!uri) return;
    return () => void files.deleteTemporaryFile(uri).catch(crashReporter.recordError);
  }, [uri, files, crashReporter]);

  return capture;
}
