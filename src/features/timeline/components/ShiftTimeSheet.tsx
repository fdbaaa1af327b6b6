import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimeSheet } from '@/features/spots';
import { getClockTimeMs, type SpotTime } from '@/lib/time/spotTime';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/timeZones';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { ListSection } from '@/shared/components/ListSection';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { useJournalEdit } from '@/shared/hooks/useJournalEdit';
import { formatDateTime, formatSpotTime } from '@/shared/utils/dateFormat';

import { shiftSpotTimes } from '../services/timelineEdits';
import type { SelectionSheetProps } from '../types';
import { listSpotIds } from '../utils/dayOrder';
import { formatTimeShift, shiftSpotTime } from '../utils/timeShift';

const texts = strings.trips.timeShift;

/** Shifts every selected spot by one duration: whole hours, or the first spot's exact error. */
export function ShiftTimeSheet({
  journal,
  spots,
  onSaved,
  onClose,
}: SelectionSheetProps): ReactNode {
  const { timeZone } = journal.trip;
  const [shiftMs, setShiftMs] = useState(0);
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const shiftTimes = useJournalEdit({
    save: (scope) => shiftSpotTimes(scope, listSpotIds(spots), shiftMs, timeZone),
    successMessage: texts.done(spots.length, formatTimeShift(shiftMs)),
    onSuccess: onSaved,
  });
  const [firstSpot] = spots;
  const shiftedTime = shiftSpotTime(firstSpot, shiftMs, timeZone);

  function selectExactTime(time: SpotTime): void {
    // The picker shows no seconds, so the shift is a whole number of minutes.
    const shiftMinutes =
      Math.floor(getClockTimeMs(time) / MINUTE_MS) -
      Math.floor(getClockTimeMs(firstSpot) / MINUTE_MS);
    setShiftMs(shiftMinutes * MINUTE_MS);
    setIsTimeSheetOpen(false);
  }

  if (isTimeSheetOpen) {
    return (
      <TimeSheet
        time={shiftedTime}
        onSave={selectExactTime}
        onClose={() => setIsTimeSheetOpen(false)}
      />
    );
  }
  return (
    <BottomSheet title={texts.title} onClose={onClose}>
      <Text color="textSecondary">{texts.message}</Text>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={texts.subtractHour}
          variant="outlined"
          onPress={() => setShiftMs(shiftMs - HOUR_MS)}
        />
        <Text aria-live="polite" variant="title" align="center" style={styles.shift}>
          {formatTimeShift(shiftMs)}
        </Text>
        <IconButton
          icon={Plus}
          label={texts.addHour}
          variant="outlined"
          onPress={() => setShiftMs(shiftMs + HOUR_MS)}
        />
      </View>
      <ListSection title={texts.previewTitle(spots.length)}>
        <ListRow
          label={formatSpotTime(shiftedTime, timeZone, formatDateTime)}
          description={
            shiftMs === 0
              ? texts.exactTime
              : texts.previousTime(formatSpotTime(firstSpot, timeZone, formatDateTime))
          }
          onPress={() => setIsTimeSheetOpen(true)}
        />
      </ListSection>
      <Button
        label={texts.confirm(spots.length)}
        disabled={shiftMs === 0}
        isBusy={shiftTimes.isPending}
        onPress={() => shiftTimes.mutate()}
        style={styles.confirm}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  shift: { flex: 1 },
  confirm: { marginTop: spacing.sm },
});
