import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { themes, useTheme, type Theme } from './ThemeProvider';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook that selects the current scheme's style sheet. Both sheets are built once. */
export function createStyles<const Styles extends NamedStyles>(
  defineStyles: (theme: Theme) => Styles,
) {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(themes.light)),
    dark: StyleSheet.create(defineStyles(themes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
