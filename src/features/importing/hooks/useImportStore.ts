import { useEffect, useState } from 'react';
import { toast } from 'sonner-native';

import { useUserScope } from '@/lib/session/hooks';
import { strings } from '@/shared/constants/strings';
import { formatTimeZone } from '@/shared/utils/dateFormat';

import { createImportStore, type ImportStore } from '../services/importStore';

const TIME_ZONE_TOAST_DURATION_MS = 7000;

function announceTimeZone(timeZone: string): void {
  toast.info(strings.importing.timeZone.switched(formatTimeZone(timeZone)), {
    duration: TIME_ZONE_TOAST_DURATION_MS,
  });
}

/** Creates the store of an import into `tripId`. Processing stops when the caller unmounts. */
export function useImportStore(tripId: string): ImportStore {
  const scope = useUserScope();
  const [store] = useState(() => createImportStore(scope, tripId, announceTimeZone));
  useEffect(() => store.stopProcessing, [store]);
  return store;
}
