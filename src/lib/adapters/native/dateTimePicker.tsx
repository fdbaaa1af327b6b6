import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DateTimeInputProps, DateTimePicker } from '../dateTimePicker';

function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const options = {
    mode: props.mode,
    value: new Date(props.clockTimeMs),
    minimumDate: new Date(props.minClockTimeMs),
    maximumDate: new Date(props.maxClockTimeMs),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date) => props.onChange(date.getTime()),
  };
  if (Platform.OS === 'android') {
    return props.renderButton(() => DateTimePickerAndroid.open(options));
  }
  return (
    <NativeDateTimePicker
      {...options}
      display="compact"
      accessibilityLabel={props.label}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
    />
  );
}

export function createNativeDateTimePicker(): DateTimePicker {
  return { DateTimeInput };
}
