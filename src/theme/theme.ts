import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export type ThemeName = 'dark' | 'light';

const COLORS: Record<ThemeName, Colors> = { dark: darkColors, light: lightColors };

export const ThemeNameContext = createContext<ThemeName>('dark');

export function useThemeName(): ThemeName {
  return use(ThemeNameContext);
}

export function useColors(): Colors {
  return COLORS[useThemeName()];
}

/** Builds a style sheet once per theme, and returns the hook that picks the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
) {
  const stylesByTheme = {
    dark: StyleSheet.create(buildStyles(darkColors)),
    light: StyleSheet.create(buildStyles(lightColors)),
  };
  return function useStyles(): Styles {
    return stylesByTheme[useThemeName()];
  };
}
