import { type ReactElement, type ReactNode, useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { type Colors, darkColors, lightColors } from './theme';
import { ColorsContext } from './useColors';

/** Follows the system appearance through one subscription for the whole tree. */
export default function SystemColorsProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = useSyncExternalStore(subscribeToAppearance, getSystemColors);
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

function getSystemColors(): Colors {
  return Appearance.getColorScheme() === 'dark' ? darkColors : lightColors;
}
