import { type MutationStatus, useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { DownloadProgress } from '@/lib/adapters/fileExporter';
import { useUserScope } from '@/lib/session/hooks';
import { useErrorToast } from '@/shared/hooks/useErrorToast';
import { playSuccessHaptic } from '@/shared/utils/haptics';

import { downloadExport } from '../services/downloadExport';

interface ExportControls {
  status: MutationStatus;
  error: Error | null;
  /** Null until the first bytes arrive. */
  progress: DownloadProgress | null;
  archiveUri: string | undefined;
  /** Downloads the archive, then opens the share sheet. */
  startExport: () => void;
  cancelExport: () => void;
  shareArchive: (uri: string) => void;
}

/** Runs an export while the calling component is mounted. */
export function useExport(): ExportControls {
  const scope = useUserScope();
  const showError = useErrorToast();
  const [progress, setProgress] = useState<DownloadProgress | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  const download = useMutation({
    // Downloads share one file, so a new one waits for the clean-up of a cancelled one.
    scope: { id: 'export' },
    mutationFn: (signal: AbortSignal) => downloadExport(scope, { signal, onProgress: setProgress }),
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function shareArchive(uri: string): void {
    scope.adapters.sharing.shareFile(uri, 'application/zip').catch(showError);
  }

  function startExport(): void {
    abortControllerRef.current = new AbortController();
    setProgress(null);
    download.mutate(abortControllerRef.current.signal, {
      onSuccess(uri) {
        playSuccessHaptic();
        shareArchive(uri);
      },
    });
  }

  function cancelExport(): void {
    abortControllerRef.current?.abort();
    download.reset();
  }

  const { status, error, data: archiveUri } = download;
  return { status, error, progress, archiveUri, startExport, cancelExport, shareArchive };
}
