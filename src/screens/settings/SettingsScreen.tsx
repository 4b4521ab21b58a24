import { useNavigation } from '@react-navigation/native';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';

import ListRow from '../../components/controls/ListRow';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/layout/Screen';
import ScreenBody from '../../components/layout/ScreenBody';
import TabHeader from '../../components/layout/TabHeader';
import AccountRow from './components/AccountRow';
import DeleteDataRow from './components/DeleteDataRow';
import ExportRow from './components/ExportRow';
import LockRow from './components/LockRow';
import RecognitionScriptRow from './components/RecognitionScriptRow';
import ReminderRow from './components/ReminderRow';
import SubscriptionCard from './components/SubscriptionCard';
import SyncRow from './components/SyncRow';

export default function SettingsScreen(): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenBody>
        <SubscriptionCard />
        <RowGroup>
          <ReminderRow />
          <ListRow
            icon={Tags}
            title="Subjects & tags"
            onPress={() => navigation.navigate('Labels')}
          />
          <RecognitionScriptRow />
        </RowGroup>
        <RowGroup>
          <LockRow />
          <SyncRow />
          <ExportRow />
        </RowGroup>
        <RowGroup>
          <AccountRow />
          <DeleteDataRow />
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
