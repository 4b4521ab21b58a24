import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect } from 'react';
import { Pressable, Text } from 'react-native';

import { formatLocalTime, parseLocalTime, toLocalTime } from '../../domain/localTime';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing, typography } from '../../styles/theme';
import { reactNativeAppLifecycle } from '../appLifecycle/reactNativeAppLifecycle';
import type { TimePickerProps } from './timePicker';

/** Android has no inline picker, so this is a button that opens the system's dialog. */
export default function AndroidTimePicker({
  label,
  value,
  is24Hour,
  onChange,
}: TimePickerProps): ReactElement {
  const styles = useStyles();
  const formattedTime = formatLocalTime(value, is24Hour);

  // The dialog has its own window, which would stay above the lock screen.
  useEffect(
    () =>
      reactNativeAppLifecycle.subscribe((state) => {
        // A dialog fragment cannot be dismissed while its activity is stopped.
        if (state === 'active') void DateTimePickerAndroid.dismiss('time');
      }),
    [],
  );

  function handlePress(): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour,
      value: parseLocalTime(value),
      onValueChange: (_event, date) => onChange(toLocalTime(date)),
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${formattedTime}`}
      onPress={handlePress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={styles.time}>{formattedTime}</Text>
      <Text style={styles.hint}>Change time</Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  pressed: { backgroundColor: colors.accentContainer },
  time: { ...typography.display, color: colors.label, textAlign: 'center' },
  hint: { ...typography.control, color: colors.accent },
}));
