import type { DateTimePicker } from '@/lib/adapters/dateTimePicker';

export type FakeDateTimePicker = DateTimePicker;

export function createFakeDateTimePicker(): FakeDateTimePicker {
  return {};
}
