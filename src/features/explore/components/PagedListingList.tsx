import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/shared/components/Banner';
import { strings } from '@/shared/constants/strings';
import { sizes, spacing } from '@/shared/constants/theme';
import { useColors } from '@/shared/theme/ThemeContext';

import { flattenPages } from '../services/loadedListings';
import type { ListingPages } from '../types';
import { ListingList, type ListingListProps } from './ListingList';

interface PagedListingListProps extends Omit<ListingListProps, 'trips'> {
  query: UseInfiniteQueryResult<ListingPages>;
}

/** A ListingList that loads the next page of `query` as its end comes into view. */
export function PagedListingList({ query, ...listProps }: PagedListingListProps): ReactNode {
  const colors = useColors();
  const { data, hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage } = query;

  function loadNextPage(): void {
    if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
  }

  const footer = (
    <View style={styles.footer}>
      {isFetchingNextPage && (
        <ActivityIndicator aria-label={strings.common.loading} color={colors.accent} />
      )}
      {isFetchNextPageError && !isFetchingNextPage && (
        <Banner
          icon={CircleAlert}
          message={strings.explore.nextPageFailed}
          action={{ label: strings.common.tryAgain, onPress: loadNextPage }}
        />
      )}
    </View>
  );

  return (
    <ListingList
      trips={data && flattenPages(data)}
      query={query}
      onEndReached={loadNextPage}
      ListFooterComponent={hasNextPage ? footer : null}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: sizes.button, justifyContent: 'center', paddingHorizontal: spacing.screen },
});
