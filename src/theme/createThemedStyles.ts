import type { StyleSheet } from 'react-native';
import { type Colors, darkColors, lightColors } from './palette';
import { useTheme } from './useTheme';

/** Returns a hook that selects the light or dark result of `createStyles`. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(createStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = createStyles(lightColors);
  const darkStyles = createStyles(darkColors);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
