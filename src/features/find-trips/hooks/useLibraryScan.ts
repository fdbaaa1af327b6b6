import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useUserScope } from '@/lib/session/hooks';

import { scanLibrary } from '../services/scanLibrary';
import type { ScanProgress, ScanResult, TripProposal } from '../types';
import { findTripsQueryKeys } from './queryKeys';

interface LibraryScan {
  scan: UseQueryResult<ScanResult>;
  progress: ScanProgress;
}

/**
 * Scans the library once, and aborts on unmount. With `isAccessLimited` it scans again whenever
 * the user may have chosen more photos.
 */
export function useLibraryScan(isAccessLimited: boolean): LibraryScan {
  const scope = useUserScope();
  const { photoLibrary } = scope.adapters;
  const [progress, setProgress] = useState<ScanProgress>({ assets: [], fraction: 0 });
  const scan = useQuery({
    queryKey: findTripsQueryKeys.scan,
    queryFn: ({ signal }) => scanLibrary(scope, { signal, onProgress: setProgress }),
    staleTime: Infinity,
    gcTime: 0,
    // Android's access picker emits no library change, but it takes the app out of the foreground.
    refetchOnWindowFocus: isAccessLimited && 'always',
  });

  const { refetch } = scan;
  useEffect(() => {
    if (isAccessLimited) return photoLibrary.subscribe(() => void refetch());
  }, [isAccessLimited, photoLibrary, refetch]);

  return { scan, progress };
}

/** Returns a proposal of the current scan as it was on mount, or undefined if there is no scan. */
export function useProposal(proposalId: string): TripProposal | undefined {
  const queryClient = useQueryClient();
  const [result] = useState(() => queryClient.getQueryData<ScanResult>(findTripsQueryKeys.scan));
  return result?.proposals.find(({ id }) => id === proposalId);
}
