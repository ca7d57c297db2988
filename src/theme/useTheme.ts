import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, darkColors, darkTints, lightColors, lightTints, type Tone } from './colors';

interface Theme {
  isDark: boolean;
  colors: Colors;
  tints: Record<Tone, string>;
}

const lightTheme: Theme = { isDark: false, colors: lightColors, tints: lightTints };
const darkTheme: Theme = { isDark: true, colors: darkColors, tints: darkTints };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
