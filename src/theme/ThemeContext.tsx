import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

export type ColorScheme = 'light' | 'dark';

/** The app provides the user's scheme; a photo screen provides `dark` for its own subtree. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColorSchemeName(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Colors {
  return useColorSchemeName() === 'dark' ? darkColors : lightColors;
}

/** Returns a hook that gives the style sheet of the current scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return stylesByScheme[useColorSchemeName()];
  };
}
