import { useEffect } from 'react';

import { AppError } from '@/lib/errors';
import { useAdapters } from '@/lib/runtime';
import { useSessionState } from '@/lib/session/hooks';

import { resumeDeletions } from '../services/accountDeletion';

/** Resumes unconfirmed account deletions at start-up, on a session change and on reconnect. */
export function usePendingDeletions(): void {
  const adapters = useAdapters();
  const { status, user } = useSessionState();
  const userId = user?.id;

  useEffect(() => {
    if (status === 'restoring') return;

    function startResume(): void {
      resumeDeletions(adapters, userId).catch((error: unknown) => {
        if (!(error instanceof AppError)) adapters.crashReporter.recordError(error);
      });
    }

    startResume();
    return adapters.connectivity.subscribe(startResume);
  }, [adapters, status, userId]);
}
