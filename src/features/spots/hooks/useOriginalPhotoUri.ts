import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Spot } from '@/lib/database/types';
import { ensurePhotoFile } from '@/lib/photos/photoTransfers';
import { useUserScope } from '@/lib/session/hooks';

/** Returns the spot's unedited photo as a local file. A second phone downloads it first. */
export function useOriginalPhotoUri({ originalMediaKey }: Spot): UseQueryResult<string> {
  const scope = useUserScope();
  return useQuery({
    queryKey: ['spots', 'originalPhotoUri', originalMediaKey],
    queryFn: () => ensurePhotoFile(scope, originalMediaKey, 'full'),
    gcTime: 0,
  });
}
