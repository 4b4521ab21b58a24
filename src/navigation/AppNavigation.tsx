import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import SheetHost from '../components/sheets/SheetHost';
import ToastHost from '../components/toasts/ToastHost';
import { type Colors, darkColors } from '../styles/theme';
import { useColors } from '../styles/useColors';
import RootNavigator from './RootNavigator';

export default function AppNavigation(): ReactElement {
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);

  return (
    <NavigationContainer theme={theme}>
      <SheetHost>
        <RootNavigator />
      </SheetHost>
      <ToastHost />
    </NavigationContainer>
  );
}

function createNavigationTheme(colors: Colors): Theme {
  return {
    dark: colors === darkColors,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.card,
      text: colors.label,
      border: colors.separator,
      notification: colors.negative,
    },
  };
}
