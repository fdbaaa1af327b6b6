import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';

import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { ScrollArea } from '@/shared/components/ScrollArea';
import { strings } from '@/shared/constants/strings';

import { useLibraryDays } from '../hooks/useLibraryDays';
import { DayGrid, type DayGridProps } from './DayGrid';
import { DayGridSkeleton } from './DayGridSkeleton';
import { LibraryPermissionGate } from './LibraryPermissionGate';

type LibraryBrowserProps = Pick<DayGridProps, 'selection' | 'onAssetPress' | 'isAssetAdded'>;

function PagedDayGrid(props: LibraryBrowserProps): ReactNode {
  const { data: days, error, refetch, fetchNextPage } = useLibraryDays();
  const { emptyTitle, emptyMessage } = strings.library;

  if (error) {
    return (
      <ScrollArea>
        <ErrorState error={error} onRetry={refetch} />
      </ScrollArea>
    );
  }
  if (!days) return <DayGridSkeleton />;
  if (days.length === 0) {
    return (
      <ScrollArea>
        <EmptyState icon={Images} title={emptyTitle} message={emptyMessage} />
      </ScrollArea>
    );
  }
  return (
    <DayGrid days={days} onEndReached={() => fetchNextPage({ cancelRefetch: false })} {...props} />
  );
}

/** The whole photo library as a DayGrid, with its permission, loading, empty and error states. */
export function LibraryBrowser(props: LibraryBrowserProps): ReactNode {
  return (
    <LibraryPermissionGate>
      <PagedDayGrid {...props} />
    </LibraryPermissionGate>
  );
}
