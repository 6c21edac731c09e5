import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { type Colors, darkColors, lightColors } from './palette';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

/** Fixes the theme of a subtree, such as controls drawn over the camera. */
export const ThemeOverrideContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const systemTheme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return useContext(ThemeOverrideContext) ?? systemTheme;
}
