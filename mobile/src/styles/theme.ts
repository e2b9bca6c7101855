import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palette';

export interface Theme {
  dark: boolean;
  colors: Palette;
}

export const lightTheme: Theme = { dark: false, colors: lightPalette };
export const darkTheme: Theme = { dark: true, colors: darkPalette };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once for each theme, and gives the hook that picks the present one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
) {
  const light = StyleSheet.create(build(lightPalette));
  const dark = StyleSheet.create(build(darkPalette));
  return function useStyles(): Styles {
    return useTheme().dark ? dark : light;
  };
}
