import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A wall-clock value: YYYY-MM-DD in `date` mode, HH:mm in `time` mode. */
  value: string;
  /** YYYY-MM-DD. Applies to `date` mode. */
  minimumDate?: string;
  /** YYYY-MM-DD. Applies to `date` mode. */
  maximumDate?: string;
  accessibilityLabel: string;
  colorScheme?: 'light' | 'dark';
  accentColor?: string;
  onChange(value: string): void;
  /** Called when the Android dialog closes, after any onChange. The parent must then unmount it. */
  onClose(): void;
}

/** Visible while mounted: a dialog on Android, an inline control on iOS. Mount it below its field. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
