import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { ImportProgress } from '@/features/importing';
import { useUserScope } from '@/lib/session/hooks';
import { useErrorToast } from '@/shared/hooks/useErrorToast';

import { importProposal, type ProposalImportRequest } from '../services/importProposal';
import type { ProposalImport, TripProposal } from '../types';

interface ProposalImporter {
  isImporting: boolean;
  progress: ImportProgress;
  result: ProposalImport | undefined;
  startImport(request: ProposalImportRequest): void;
  /** Keeps the photos that have been saved. Unmounting does the same. */
  stopImport(): void;
  clearResult(): void;
}

export function useProposalImport(
  proposal: TripProposal,
  onFinished: (result: ProposalImport) => void,
): ProposalImporter {
  const scope = useUserScope();
  const [progress, setProgress] = useState<ImportProgress>({ completedCount: 0, totalCount: 0 });
  const activeController = useRef<AbortController | null>(null);
  const mutation = useMutation<
    ProposalImport,
    Error,
    { request: ProposalImportRequest; signal: AbortSignal }
  >({
    mutationFn: ({ request, signal }) =>
      importProposal(scope, proposal, request, { signal, onProgress: setProgress }),
    onError: useErrorToast(),
  });

  useEffect(() => () => activeController.current?.abort(), []);

  function startImport(request: ProposalImportRequest): void {
    // A double tap arrives before the next render, and must not create a second trip.
    if (activeController.current) return;
    activeController.current = new AbortController();
    setProgress({ completedCount: 0, totalCount: request.selectedAssets.length });
    mutation.mutate(
      { request, signal: activeController.current.signal },
      { onSuccess: onFinished, onSettled: () => (activeController.current = null) },
    );
  }

  return {
    isImporting: mutation.isPending,
    progress,
    result: mutation.data,
    startImport,
    stopImport: () => activeController.current?.abort(),
    clearResult: mutation.reset,
  };
}
