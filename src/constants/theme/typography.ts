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

/** Text grows with the system setting until its longest Polish words would break on a phone. */
export const MAX_FONT_SCALES = {
  display: 1.2,
  title: 1.3,
  section: 1.6,
  rowTitle: 1.7,
  body: 2,
  label: 2,
  meta: 2,
  caption: 2,
} satisfies Record<TextVariant, number>;

/** For headers, bars and controls that share a line, none of which scrolls. */
export const MAX_FIXED_FONT_SCALE = 1.4;

export type FontWeightName = keyof typeof fontFamilies;
export type TextVariant = keyof typeof typography;
