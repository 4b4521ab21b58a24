import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { parseLocalTime, toLocalTime } from '../../domain/localTime';
import type { TimePickerProps } from './timePicker';

/** Inline wheels, which follow the system's 24-hour setting. A popover would be above the lock. */
export default function IosTimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="spinner"
      value={parseLocalTime(value)}
      onValueChange={(_event, date) => onChange(toLocalTime(date))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
