import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '../../services/services';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { fontAssets } from '../../styles/fonts';
import { ServicesProvider } from './servicesContext';
import TodayProvider from './TodayProvider';

type PlatformProvidersProps = { services: Services; children: ReactNode };

/** Provides everything that does not depend on the database, so that recovery screens have it too. */
export default function PlatformProviders({
  services,
  children,
}: PlatformProvidersProps): ReactElement | null {
  const styles = useStyles();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // The splash screen stays until the first view appears.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ServicesProvider value={services}>
            <TodayProvider>{children}</TodayProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
