import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { DateTimeInputProps, DateTimePicker } from '@/lib/adapters/dateTimePicker';
import { radius, spacing, typography } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

export type FakeDateTimePicker = DateTimePicker;

/** A text field in place of the system picker. It takes YYYY-MM-DD or HH:MM. */
function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const styles = useStyles();
  const isoText = new Date(props.clockTimeMs).toISOString();
  const parts = { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };

  function changeText(text: string): void {
    const newParts = { ...parts, [props.mode]: text };
    const clockTimeMs = Date.parse(`${newParts.date}T${newParts.time}:00Z`);
    if (clockTimeMs >= props.minClockTimeMs && clockTimeMs <= props.maxClockTimeMs) {
      props.onChange(clockTimeMs);
    }
  }

  return (
    <TextInput
      aria-label={props.label}
      defaultValue={parts[props.mode]}
      onChangeText={changeText}
      style={[styles.input, styles[props.mode]]}
    />
  );
}

export function createFakeDateTimePicker(): FakeDateTimePicker {
  return { DateTimeInput };
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...typography.body,
    paddingVertical: spacing.sm,
    borderRadius: radius.small,
    textAlign: 'center',
    color: colors.textPrimary,
    backgroundColor: colors.surfaceVariant,
  },
  date: { width: 120 },
  time: { width: 72 },
}));
