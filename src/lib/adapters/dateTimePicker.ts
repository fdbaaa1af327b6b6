import type { ComponentType, ReactNode } from 'react';

/** A clock time is epoch milliseconds read in UTC, so the phone's own zone never affects it. */
export interface DateTimeInputProps {
  /** The part of `clockTimeMs` to edit. The other part is kept. */
  mode: 'date' | 'time';
  label: string;
  clockTimeMs: number;
  minClockTimeMs: number;
  maxClockTimeMs: number;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** Renders the current value on a platform whose picker is a dialog. */
  renderButton: (openDialog: () => void) => ReactNode;
  onChange: (clockTimeMs: number) => void;
}

export interface DateTimePicker {
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
