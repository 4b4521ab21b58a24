import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Layers from 'lucide-react-native/icons/layers';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import InsightsScreen from '../screens/insights/InsightsScreen';
import MistakesScreen from '../screens/mistakes/MistakesScreen';
import ReviewScreen from '../screens/review/ReviewScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import type { TabParamList } from './routes';
import TabBar from './TabBar';
import { useReminderNavigation } from './useReminderNavigation';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = { Mistakes: NotebookText, Review: Layers, Insights: ChartNoAxesColumn, Settings };

export default function TabNavigator(): ReactElement {
  useReminderNavigation();

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar icons={TAB_ICONS} {...props} />}
      screenOptions={{ headerShown: false, title: 'Errata' }}
    >
      <Tab.Screen name="Mistakes" component={MistakesScreen} />
      <Tab.Screen name="Review" component={ReviewScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
