import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../app/core/servicesContext';
import Button from '../../../components/controls/Button';
import type { LocalTime } from '../../../domain/localTime';
import { spacing } from '../../../styles/theme';

const SUGGESTED_TIME = '19:30';

type ReminderFormProps = {
  /** Null while the reminder is off. */
  savedTime: LocalTime | null;
  onSave(time: LocalTime): void;
  onTurnOff(): void;
  onCancel(): void;
};

export default function ReminderForm({
  savedTime,
  onSave,
  onTurnOff,
  onCancel,
}: ReminderFormProps): ReactElement {
  const { locale, TimePicker } = useServices();
  const [time, setTime] = useState(savedTime ?? SUGGESTED_TIME);

  return (
    <>
      <TimePicker
        label="Reminder time"
        value={time}
        is24Hour={locale.uses24HourClock()}
        onChange={setTime}
      />
      <View style={styles.actions}>
        <Button label="Set reminder" onPress={() => onSave(time)} />
        {savedTime === null ? (
          <Button label="Cancel" variant="neutral" onPress={onCancel} />
        ) : (
          <Button label="Turn off" variant="neutral" onPress={onTurnOff} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, paddingTop: spacing.xs } });
