import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';

import { darkColors } from '../../styles/theme';
import { ColorsContext } from '../../styles/useColors';
import Screen from './Screen';

/** A `Screen` that is dark in both appearances, for working on a photo. */
export default function DarkScreen({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();

  return (
    <ColorsContext value={darkColors}>
      {isFocused && <StatusBar style="light" />}
      <Screen>{children}</Screen>
    </ColorsContext>
  );
}
