import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { useServices } from '../../../app/core/servicesContext';
import ListRow from '../../../components/controls/ListRow';
import Sheet from '../../../components/sheets/Sheet';
import { useSheet } from '../../../components/sheets/useSheet';
import Text from '../../../components/Text';
import { formatLocalTime, type LocalTime } from '../../../domain/localTime';
import { useReminderSetting } from '../hooks/useReminderSetting';
import ReminderForm from './ReminderForm';

const TITLE = 'Daily reminder';

export default function ReminderRow(): ReactElement {
  const { locale } = useServices();
  const reminder = useReminderSetting();
  const sheet = useSheet();

  function handleSave(time: LocalTime): void {
    sheet.close();
    reminder.enableReminder(time);
  }

  function handleTurnOff(): void {
    sheet.close();
    reminder.disableReminder();
  }

  return (
    <>
      {reminder.areNotificationsOff ? (
        <ListRow
          icon={BellOff}
          iconTone="warning"
          title={TITLE}
          subtitle="Notifications off"
          subtitleColor="warning"
          trailing={
            <Text variant="control" color="accent">
              Turn on
            </Text>
          }
          onPress={reminder.enableNotifications}
        />
      ) : (
        <ListRow
          icon={Bell}
          iconTone="warning"
          title={TITLE}
          value={reminder.time ? formatLocalTime(reminder.time, locale.uses24HourClock()) : 'Off'}
          onPress={sheet.open}
        />
      )}
      <Sheet title={TITLE} message="Sent only on days when something is due." {...sheet.props}>
        <ReminderForm
          savedTime={reminder.time}
          onSave={handleSave}
          onTurnOff={handleTurnOff}
          onCancel={sheet.close}
        />
      </Sheet>
    </>
  );
}
