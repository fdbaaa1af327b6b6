import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { ErrorState } from '@/shared/components/ErrorState';
import { spacing } from '@/shared/constants/theme';
import { usePullToRefresh } from '@/shared/hooks/usePullToRefresh';

import type { TripListing } from '../types';
import { CachedDataBanner } from './CachedDataBanner';
import { ListingCard } from './ListingCard';
import { ListingSkeleton } from './ListingSkeleton';

export interface ListingListProps extends Pick<
  FlatListProps<TripListing>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'onEndReached'
> {
  /** Undefined until `query` has data. */
  trips: TripListing[] | undefined;
  query: Pick<UseQueryResult, 'error' | 'isRefetchError' | 'isPlaceholderData' | 'refetch'>;
  emptyState: ReactElement;
  bottomInset?: number;
}

/** A list of trip cards with its loading, empty, error and offline states. */
export function ListingList({
  trips,
  query,
  emptyState,
  bottomInset = 0,
  ...listProps
}: ListingListProps): ReactNode {
  const { error, isPlaceholderData, refetch } = query;
  const refreshControl = usePullToRefresh(refetch);

  function renderPlaceholder(): ReactElement {
    if (trips && !isPlaceholderData) return emptyState;
    return error ? <ErrorState error={error} onRetry={refetch} /> : <ListingSkeleton />;
  }

  return (
    <>
      {trips && <CachedDataBanner query={query} style={styles.banner} />}
      <FlatList
        data={trips}
        keyExtractor={(trip) => trip.shareSlug}
        renderItem={({ item }) => <ListingCard trip={item} />}
        ListEmptyComponent={renderPlaceholder()}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        windowSize={7}
        aria-busy={isPlaceholderData}
        style={isPlaceholderData && styles.dimmed}
        contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + bottomInset }]}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.lg },
  dimmed: { opacity: 0.5 },
});
