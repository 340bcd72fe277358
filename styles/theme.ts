import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {type Colors, darkColors, lightColors} from './colors';

/** The root provides it, so that the app holds one subscription to the color scheme. */
export const DarkModeContext = createContext(false);

export function useIsDarkMode(): boolean {
  return useContext(DarkModeContext);
}

export function useColors(): Colors {
  return useIsDarkMode() ? darkColors : lightColors;
}

/** Builds a style sheet for each color scheme and returns a hook that selects one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
}
