import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserScope } from '@/lib/session/hooks';

import { loadPreviewImages } from '../services/loadPreviewImages';
import type { PreviewImages } from '../types';

export function usePreviewImages(sourceUri: string): UseQueryResult<PreviewImages> {
  const scope = useUserScope();
  return useQuery({
    queryKey: ['editor', 'previewImages', sourceUri],
    queryFn: () => loadPreviewImages(scope, sourceUri),
    staleTime: Infinity,
    // An import opens up to 50 photos in a row; only the current one may stay in memory.
    gcTime: 0,
  });
}
