import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Day } from '@/lib/journal/types';
import { Chip } from '@/shared/components/Chip';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { playSelectionHaptic } from '@/shared/utils/haptics';

interface DayChipsProps {
  days: Day[];
  /** Null selects all days. */
  selectedDate: string | null;
  onSelect: (date: string | null) => void;
}

export function DayChips({ days, selectedDate, onSelect }: DayChipsProps): ReactNode {
  const options = [
    { date: null, label: strings.map.allDays },
    ...days.map(({ date, dayIndex }) => ({ date, label: strings.journal.day(dayIndex) })),
  ];
  return (
    <FlatList
      horizontal
      data={options}
      extraData={selectedDate}
      keyExtractor={({ label }) => label}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
      renderItem={({ item: { date, label } }) => (
        <Chip
          label={label}
          isFloating
          isSelected={date === selectedDate}
          onPress={() => {
            playSelectionHaptic();
            onSelect(date);
          }}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
