import type { DateTimePicker } from '../dateTimePicker';

export function createNativeDateTimePicker(): DateTimePicker {
  return {};
}
