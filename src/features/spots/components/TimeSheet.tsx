import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';

import type { DateTimeInputProps } from '@/lib/adapters/dateTimePicker';
import { useAdapters } from '@/lib/runtime';
import {
  buildSpotTime,
  findDifferingOffset,
  getClockTimeMs,
  type SpotTime,
} from '@/lib/time/spotTime';
import { getOffsetMinutesAtClockTime } from '@/lib/time/timeZones';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { FieldFrame } from '@/shared/components/FieldFrame';
import { ListRow } from '@/shared/components/ListRow';
import { ListSection } from '@/shared/components/ListSection';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { strings } from '@/shared/constants/strings';
import { useColors, useThemeScheme } from '@/shared/theme/ThemeContext';
import { formatDate, formatTime, formatTimeZone, formatUtcOffset } from '@/shared/utils/dateFormat';

// The default range of Android's picker. The server accepts all of it.
const MIN_CLOCK_TIME_MS = Date.UTC(1900, 0, 1);
const MAX_CLOCK_TIME_MS = Date.UTC(2100, 11, 31);

const texts = strings.spots.time;

type PickerRowProps = Pick<DateTimeInputProps, 'mode' | 'clockTimeMs' | 'onChange'>;

function PickerRow({ mode, clockTimeMs, onChange }: PickerRowProps): ReactNode {
  const { DateTimeInput } = useAdapters().dateTimePicker;
  const colors = useColors();
  const colorScheme = useThemeScheme();
  const label = texts.labels[mode];
  const valueText = mode === 'date' ? formatDate(clockTimeMs) : formatTime(clockTimeMs);
  return (
    <ListRow
      icon={mode === 'date' ? Calendar : Clock}
      label={label}
      trailing={
        <DateTimeInput
          mode={mode}
          label={label}
          clockTimeMs={clockTimeMs}
          minClockTimeMs={MIN_CLOCK_TIME_MS}
          maxClockTimeMs={MAX_CLOCK_TIME_MS}
          colorScheme={colorScheme}
          accentColor={colors.accent}
          renderButton={(openDialog) => <Chip label={valueText} onPress={openDialog} />}
          onChange={onChange}
        />
      }
    />
  );
}

interface TimeSheetProps {
  time: SpotTime;
  /**
   * A time in this zone takes the zone's offset on its new date, and a time at another offset can
   * be moved into the zone. Without it, the offset is kept. A floating time always stays floating.
   */
  tripTimeZone?: string;
  /** Called only with a changed time. The caller closes the sheet. */
  onSave: (time: SpotTime) => void;
  onClose: () => void;
}

/** Edits what the local clock showed when a photo was taken. */
export function TimeSheet({ time, tripTimeZone, onSave, onClose }: TimeSheetProps): ReactNode {
  const ownOffset = tripTimeZone ? findDifferingOffset(time, tripTimeZone) : null;
  const initialZone = ownOffset === null ? 'trip' : 'own';
  const [clockTimeMs, setClockTimeMs] = useState(getClockTimeMs(time));
  const [zone, setZone] = useState<'own' | 'trip'>(initialZone);

  function getNewOffset(): number | null {
    if (!tripTimeZone || zone === 'own' || time.utcOffsetMinutes === null) {
      return time.utcOffsetMinutes;
    }
    return getOffsetMinutesAtClockTime(clockTimeMs, tripTimeZone);
  }

  function saveTime(): void {
    if (clockTimeMs === getClockTimeMs(time) && zone === initialZone) onClose();
    else onSave(buildSpotTime(clockTimeMs, getNewOffset()));
  }

  return (
    <BottomSheet title={texts.title} onClose={onClose}>
      <FieldFrame hint={texts.hint}>
        <ListSection>
          <PickerRow mode="date" clockTimeMs={clockTimeMs} onChange={setClockTimeMs} />
          <PickerRow mode="time" clockTimeMs={clockTimeMs} onChange={setClockTimeMs} />
        </ListSection>
      </FieldFrame>
      {tripTimeZone !== undefined && ownOffset !== null && (
        <FieldFrame label={texts.zoneLabel}>
          <SegmentedControl
            segmentRole="radio"
            labels={{
              own: formatUtcOffset(ownOffset),
              trip: texts.tripZone(formatTimeZone(tripTimeZone)),
            }}
            value={zone}
            onChange={setZone}
          />
        </FieldFrame>
      )}
      <Button label={strings.common.save} onPress={saveTime} />
    </BottomSheet>
  );
}
