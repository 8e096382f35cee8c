import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './tokens.js';

/** Set to true around a screen that is dark in both themes, such as the camera. */
export const ForcedDarkContext = createContext(false);

export function useIsDark() {
  const isForcedDark = use(ForcedDarkContext);
  return useColorScheme() === 'dark' || isForcedDark;
}

export const useColors = () => (useIsDark() ? DARK_COLORS : LIGHT_COLORS);

/** Returns a hook that gives the style sheet `getStyles(colors)` for the current theme. */
export function createStylesHook(getStyles) {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(getStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
