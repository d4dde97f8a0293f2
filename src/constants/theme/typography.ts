import type { FONT_ASSETS } from './fontAssets';

/** Each weight is a family of its own; `fontWeight` would make Android synthesize a bold face. */
export const fontFamilies = {
  regular: 'Montserrat_400Regular',
  medium: 'Montserrat_500Medium',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 36, lineHeight: 42 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34 },
  section: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  rowTitle: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 23 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  meta: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
};

export type FontWeightName = keyof typeof fontFamilies;
export type TextVariant = keyof typeof typography;
