import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import FilteredMistakesScreen from '../screens/filteredMistakes/FilteredMistakesScreen';
import LabelsScreen from '../screens/labels/LabelsScreen';
import MistakeDetailScreen from '../screens/mistakeDetail/MistakeDetailScreen';
import PhotoScreen from '../screens/photo/PhotoScreen';
import { durations } from '../styles/theme';
import type { RootStackParamList } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No screen is presented as a native modal, because it would appear above the lock and the sheets. */
export default function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, title: 'Errata' }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="MistakeDetail" component={MistakeDetailScreen} />
      <Stack.Screen name="FilteredMistakes" component={FilteredMistakesScreen} />
      <Stack.Screen name="Labels" component={LabelsScreen} />
      <Stack.Group
        screenOptions={{ animation: 'slide_from_bottom', animationDuration: durations.medium }}
      >
        <Stack.Screen name="Photo" component={PhotoScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
