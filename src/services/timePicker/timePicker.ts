import type { ComponentType } from 'react';

import type { LocalTime } from '../../domain/localTime';

export type TimePickerProps = {
  /** The name that screen readers announce. */
  label: string;
  value: LocalTime;
  is24Hour: boolean;
  onChange(value: LocalTime): void;
};

/** The platform's control for choosing a time of day. */
export type TimePicker = ComponentType<TimePickerProps>;
