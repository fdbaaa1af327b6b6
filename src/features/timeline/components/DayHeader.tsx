import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@/lib/journal/types';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { sizes, spacing } from '@/shared/constants/theme';
import { formatWeekdayDate } from '@/shared/utils/dateFormat';

interface DayHeaderProps {
  day: Day;
  accessory: ReactNode;
  summary: ReactNode;
}

export function DayHeader({ day, accessory, summary }: DayHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.title}>
          {strings.journal.dayTitle(day.dayIndex, formatWeekdayDate(day.date))}
        </Text>
        {accessory ?? (
          <Text variant="caption" color="textSecondary">
            {strings.journal.spotCount(day.spots.length)}
          </Text>
        )}
      </View>
      {summary}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1 },
});
