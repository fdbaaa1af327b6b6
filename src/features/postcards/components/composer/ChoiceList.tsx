import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/shared/components/EmptyState';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { SearchField } from '@/shared/components/SearchField';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

import { type Choice, searchChoices } from '../../utils/choices';

interface ChoiceListProps {
  choices: Choice[];
  selectedValue: string;
  onSelect: (value: string) => void;
}

export function ChoiceList({ choices, selectedValue, onSelect }: ChoiceListProps): ReactNode {
  const [query, setQuery] = useState('');
  const { search, noMatchTitle, noMatchMessage } = strings.postcards.recipient;
  return (
    <>
      <View style={styles.search}>
        <SearchField label={search} value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={searchChoices(choices, query)}
        keyExtractor={(choice) => choice.value}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState icon={Search} title={noMatchTitle} message={noMatchMessage} />
        }
        renderItem={({ item: { name, value } }) => (
          <ListRow
            label={name}
            isSelected={value === selectedValue}
            trailing={value === selectedValue ? <Icon icon={Check} color="accent" /> : null}
            onPress={() => onSelect(value)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  list: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
