import ClockArrowDown from 'lucide-react-native/icons/clock-arrow-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasManualOrder } from '@/lib/journal/days';
import type { Day, OwnSpot } from '@/lib/journal/types';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { sizes, spacing } from '@/shared/constants/theme';
import { useJournalEdit } from '@/shared/hooks/useJournalEdit';

import { clearDayOrder } from '../services/timelineEdits';
import { listSpotIds } from '../utils/dayOrder';
import { SelectionMark } from './SelectionMark';

interface ManualOrderNoticeProps {
  day: Day<OwnSpot>;
}

/** Offers "Sort by time". Renders nothing for a day without a manual order. */
export function ManualOrderNotice({ day }: ManualOrderNoticeProps): ReactNode {
  const sortByTime = useJournalEdit({
    save: clearDayOrder,
    successMessage: strings.trips.order.sorted(day.dayIndex),
  });
  if (!day.spots.some((spot) => hasManualOrder(spot, day.date))) return null;
  return (
    <View style={styles.notice}>
      <Text variant="caption" color="textSecondary">
        {strings.trips.order.manual}
      </Text>
      <Button
        variant="link"
        icon={ClockArrowDown}
        label={strings.trips.order.sortByTime}
        onPress={() => sortByTime.mutate(day)}
      />
    </View>
  );
}

interface DayCheckboxProps {
  day: Day;
  selectedIds: ReadonlySet<string>;
  onToggle: (spotIds: string[]) => void;
}

export function DayCheckbox({ day, selectedIds, onToggle }: DayCheckboxProps): ReactNode {
  const spotIds = listSpotIds(day.spots);
  const isSelected = spotIds.every((id) => selectedIds.has(id));
  return (
    <Touchable
      role="checkbox"
      aria-label={strings.trips.selection.selectDay(day.dayIndex)}
      aria-checked={isSelected}
      onPress={() => onToggle(spotIds)}
      style={styles.checkbox}
    >
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
