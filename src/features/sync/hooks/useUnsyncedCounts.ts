import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useUserScope } from '@/lib/session/hooks';

import type { UnsyncedCounts } from '../types';
import { countUnsynced } from '../utils/unsyncedCounts';

/** Counts what exists only on this phone. */
export function useUnsyncedCounts(): UnsyncedCounts {
  return useStore(
    useUserScope().outbox.store,
    useShallow(({ items }) => countUnsynced(items)),
  );
}
