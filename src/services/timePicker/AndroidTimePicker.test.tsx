import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import AndroidTimePicker from './AndroidTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onChange = jest.fn();
let dialog;
beforeEach(() => {
  render(<AndroidTimePicker label="Time" value="18:30" is24Hour={false} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Time, 6:30 PM' }));
  [dialog] = DateTimePickerAndroid.open.mock.lastCall;
});

test('opens the dialog at the value', () => {
  expect(dialog.value.toTimeString()).toMatch(/^18:30:00/);
});

test('reports the selected time as HH:mm', () => {
  dialog.onValueChange({}, new Date('2025-01-15T07:05'));

  expect(onChange).toHaveBeenCalledWith('07:05');
});

test('dismisses the dialog on return to the app', () => {
  AppState.addEventListener.mock.lastCall[1]('active');

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
