import { useStore } from 'zustand';

import type { OutboxItem, OutboxItemKind } from '@/lib/outbox/types';
import { useUserScope } from '@/lib/session/hooks';

interface TripUploadStatus {
  /** The error code of the last attempt to send the trip's own record. */
  errorCode: string | null;
  hasPendingPhotos: boolean;
  /** Resets the Outbox item of the trip's own record, which starts a drain. */
  retryUpload: () => void;
}

export function useTripUploadStatus(tripId: string): TripUploadStatus {
  const { adapters, outbox } = useUserScope();
  const items = useStore(outbox.store, (state) => state.items);

  function findItem(kind: OutboxItemKind): OutboxItem | undefined {
    return items.find((item) => item.kind === kind && item.payload.tripId === tripId);
  }

  return {
    errorCode: findItem('upsertTrip')?.lastError ?? null,
    hasPendingPhotos: findItem('uploadMedia') !== undefined,
    retryUpload: () =>
      void outbox.reconcileItems([tripId]).catch(adapters.crashReporter.recordError),
  };
}
