import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import CameraScreen from '../screens/camera/CameraScreen';
import CropScreen from '../screens/crop/CropScreen';
import EditMasksScreen from '../screens/editMasks/EditMasksScreen';
import EditMistakeScreen from '../screens/editMistake/EditMistakeScreen';
import ExportScreen from '../screens/export/ExportScreen';
import FilteredMistakesScreen from '../screens/filteredMistakes/FilteredMistakesScreen';
import KnowledgeGraphScreen from '../screens/knowledgeGraph/KnowledgeGraphScreen';
import LabelsScreen from '../screens/labels/LabelsScreen';
import LegalScreen from '../screens/legal/LegalScreen';
import MistakeDetailScreen from '../screens/mistakeDetail/MistakeDetailScreen';
import PaywallScreen from '../screens/paywall/PaywallScreen';
import PhotoScreen from '../screens/photo/PhotoScreen';
import PracticeSessionScreen from '../screens/practiceSession/PracticeSessionScreen';
import PracticeSetupScreen from '../screens/practiceSetup/PracticeSetupScreen';
import ReviewSessionScreen from '../screens/reviewSession/ReviewSessionScreen';
import SignInCodeScreen from '../screens/signIn/SignInCodeScreen';
import SignInScreen from '../screens/signIn/SignInScreen';
import SyncScreen from '../screens/sync/SyncScreen';
import { durations } from '../styles/theme';
import type { RootStackParamList } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** A back swipe from anywhere but the edge would interrupt a pan. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

/** No screen is presented as a native modal, because it would appear above the lock and the sheets. */
export default function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        title: 'Errata',
        animation: isMotionReduced ? 'none' : 'default',
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="MistakeDetail" component={MistakeDetailScreen} />
      <Stack.Screen name="EditMistake" component={EditMistakeScreen} />
      <Stack.Screen name="FilteredMistakes" component={FilteredMistakesScreen} />
      <Stack.Screen
        name="KnowledgeGraph"
        component={KnowledgeGraphScreen}
        options={EDGE_SWIPE_OPTIONS}
      />
      <Stack.Screen name="Labels" component={LabelsScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="PracticeSetup" component={PracticeSetupScreen} />
      <Stack.Group
        screenOptions={{
          animation: isMotionReduced ? 'none' : 'slide_from_bottom',
          animationDuration: durations.medium,
        }}
      >
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
      {/* The back swipe would interrupt a drag on a photo or in the drawing area. */}
      <Stack.Group
        screenOptions={{
          animation: isMotionReduced ? 'none' : 'slide_from_right',
          gestureEnabled: false,
        }}
      >
        <Stack.Screen name="Crop" component={CropScreen} />
        <Stack.Screen name="EditMasks" component={EditMasksScreen} />
        <Stack.Screen name="ReviewSession" component={ReviewSessionScreen} />
        <Stack.Screen name="PracticeSession" component={PracticeSessionScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
