import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './theme';

/** Overrides the system appearance for a subtree, such as the always dark camera screens. */
export const ColorsOverrideContext = createContext<Colors | null>(null);

export function useColors(): Colors {
  const systemColors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return use(ColorsOverrideContext) ?? systemColors;
}
