export { incidentClassColors, MARK_COLORS } from './colors';
export type { ColorName, ColorScheme, Tone } from './colors';
export { getReadableTextColor } from './contrast';
export { createStyles } from './createStyles';
export { DISABLED_OPACITY, radii, shadows, sizes, spacing } from './metrics';
export { createNavigationTheme } from './navigationTheme';
export { ThemeProvider, themes, useTheme } from './ThemeProvider';
export { fontFamilies, MAX_FIXED_FONT_SCALE, MAX_FONT_SCALES, typography } from './typography';
export type { FontWeightName, TextVariant } from './typography';
