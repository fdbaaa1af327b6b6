import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/lib/runtime';

import { type LibraryPage, loadLibraryPage } from '../services/libraryPages';
import type { LibraryDay } from '../types';

export const libraryQueryKeys = { days: ['library', 'days'] as const };

function listDays({ pages }: InfiniteData<LibraryPage>): LibraryDay[] {
  return pages.flatMap((page) => page.days);
}

/** Pages through the photo library, and reloads when it changes. Requires its permission. */
export function useLibraryDays(): UseInfiniteQueryResult<LibraryDay[]> {
  const { photoLibrary } = useAdapters();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      photoLibrary.subscribe(() => {
        void queryClient.invalidateQueries({ queryKey: libraryQueryKeys.days });
      }),
    [photoLibrary, queryClient],
  );

  return useInfiniteQuery({
    queryKey: libraryQueryKeys.days,
    queryFn: ({ pageParam }) => loadLibraryPage(photoLibrary, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: listDays,
    gcTime: 0,
  });
}
