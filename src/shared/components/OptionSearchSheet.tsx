import Check from 'lucide-react-native/icons/check';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { SearchField } from './SearchField';

interface OptionListProps<Option> {
  searchLabel: string;
  searchOptions: (query: string) => Option[];
  getValue: (option: Option) => string;
  /** Called only for the mounted rows. */
  getRowTexts: (option: Option) => Pick<ListRowProps, 'label' | 'description' | 'value'>;
  emptyState: ReactElement;
  selectedValue: string;
  onSelect: (value: string) => void;
}

function OptionList<Option>({
  searchLabel,
  searchOptions,
  getValue,
  getRowTexts,
  emptyState,
  selectedValue,
  onSelect,
}: OptionListProps<Option>): ReactNode {
  const [query, setQuery] = useState('');

  function renderRow(option: Option): ReactElement {
    const isSelected = getValue(option) === selectedValue;
    return (
      <ListRow
        {...getRowTexts(option)}
        isSelected={isSelected}
        trailing={isSelected ? <Icon icon={Check} color="accent" /> : null}
        onPress={() => onSelect(getValue(option))}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={searchOptions(query)}
        keyExtractor={getValue}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={emptyState}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

interface OptionSearchSheetProps<Option> extends OptionListProps<Option> {
  title: string;
  onClose: () => void;
}

/** A searchable list from which the user selects one option. The caller closes it after `onSelect`. */
export function OptionSearchSheet<Option>({
  title,
  onClose,
  ...listProps
}: OptionSearchSheetProps<Option>): ReactNode {
  return (
    <BottomSheet title={title} isFullHeight onClose={onClose}>
      <OptionList {...listProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  list: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
