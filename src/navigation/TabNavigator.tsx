import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import MistakesScreen from '../screens/mistakes/MistakesScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import type { TabParamList } from './routes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = { Mistakes: NotebookText, Settings };

export default function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar icons={TAB_ICONS} {...props} />}
      screenOptions={{ headerShown: false, title: 'Errata' }}
    >
      <Tab.Screen name="Mistakes" component={MistakesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
