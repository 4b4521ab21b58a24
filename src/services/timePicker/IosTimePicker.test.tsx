import { fireEvent, render, screen } from '@testing-library/react-native';

import IosTimePicker from './IosTimePicker';

const onChange = jest.fn();
beforeEach(() => {
  render(<IosTimePicker label="Time" value="18:30" is24Hour onChange={onChange} />);
});

test('sets the wheels to the value', () => {
  expect(new Date(screen.getByLabelText('Time').props.date).toTimeString()).toMatch(/^18:30:00/);
});

test('reports the selected time as HH:mm', () => {
  const timestamp = new Date('2025-01-15T07:05').getTime();

  fireEvent(screen.getByLabelText('Time'), 'change', { nativeEvent: { timestamp } });

  expect(onChange).toHaveBeenCalledWith('07:05');
});
