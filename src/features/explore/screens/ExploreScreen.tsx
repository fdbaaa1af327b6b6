import Compass from 'lucide-react-native/icons/compass';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/shared/components/Chip';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { TabHeader } from '@/shared/components/TabHeader';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';

import { PagedListingList } from '../components/PagedListingList';
import { useTripSearch } from '../hooks/useTripLists';
import { searchTextSchema } from '../schema';
import type { ExploreSort } from '../types';

const SEARCH_DELAY_MS = 250;
const SORTS: ExploreSort[] = ['newest', 'most_saved'];

export function ExploreScreen(): ReactNode {
  const [typedText, setTypedText] = useState('');
  const [sort, setSort] = useState<ExploreSort>('newest');
  const searchText = useDebouncedValue(searchTextSchema.parse(typedText), SEARCH_DELAY_MS);
  const query = useTripSearch({ searchText, sort });
  const { empty, noMatch, searchLabel, sorts, title } = strings.explore;

  return (
    <Screen header={<TabHeader title={title} />}>
      <View style={styles.controls}>
        <SearchField label={searchLabel} value={typedText} onChangeText={setTypedText} />
        <View style={styles.sorts}>
          {SORTS.map((option) => (
            <Chip
              key={option}
              label={sorts[option]}
              isSelected={option === sort}
              onPress={() => setSort(option)}
            />
          ))}
        </View>
      </View>
      <PagedListingList
        // Each search starts at the top of its results.
        key={`${sort}/${searchText}`}
        query={query}
        emptyState={
          searchText === '' ? (
            <EmptyState icon={Compass} title={empty.title} message={empty.message} />
          ) : (
            <EmptyState
              icon={SearchX}
              title={noMatch.title(searchText)}
              message={noMatch.message}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.screen },
  sorts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
