import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { TodayContextProvider } from '../src/app/core/todayContext';
import Screen from '../src/components/layout/Screen';
import ScreenBody from '../src/components/layout/ScreenBody';
import SheetHost from '../src/components/sheets/SheetHost';
import type { Colors } from '../src/styles/theme';
import { ColorsContext } from '../src/styles/useColors';

/** The due dates in stories are relative to this date. */
const TODAY = '2026-03-10';

const Stack = createNativeStackNavigator();

type StoryScreenProps = { colors: Colors; children: ReactNode };

/** A screen with the contexts that shared components read. It has no database and no services. */
export default function StoryScreen({ colors, children }: StoryScreenProps): ReactElement {
  const screen = (
    <Screen>
      <ScreenBody>
        <TodayContextProvider value={TODAY}>{children}</TodayContextProvider>
      </ScreenBody>
    </Screen>
  );

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ColorsContext value={colors}>
            <NavigationContainer>
              <SheetHost>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Story">{() => screen}</Stack.Screen>
                </Stack.Navigator>
              </SheetHost>
            </NavigationContainer>
          </ColorsContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
