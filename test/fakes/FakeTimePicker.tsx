import { TextInput } from 'react-native';

import type { TimePickerProps } from '../../src/services/timePicker/timePicker';

export default function FakeTimePicker({ label, value, onChange }: TimePickerProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}
