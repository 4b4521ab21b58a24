import { useNavigation } from '@react-navigation/native';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';

import ListRow from '../../components/controls/ListRow';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/layout/Screen';
import ScreenBody from '../../components/layout/ScreenBody';
import TabHeader from '../../components/layout/TabHeader';

export default function SettingsScreen(): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenBody>
        <RowGroup>
          <ListRow
            icon={Tags}
            title="Subjects & tags"
            onPress={() => navigation.navigate('Labels')}
          />
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
