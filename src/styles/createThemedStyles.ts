import { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './theme';
import { useColors } from './useColors';

/** Builds a style sheet for each appearance and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));

  return function useStyles() {
    return useColors() === darkColors ? darkStyles : lightStyles;
  };
}
