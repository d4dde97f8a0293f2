export type ColorScheme = 'light' | 'dark';
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export interface ColorPair {
  text: string;
  background: string;
}

const WHITE = '#FFFFFF';
const INK = '#11181C';

const lightColors = {
  background: WHITE,
  surface: '#F1F1F1',
  /** A control that sits on `surface`, such as the selected segment. */
  raised: WHITE,
  divider: '#E3E5E8',
  /** The outline of inputs; at least 3:1 against `background`. */
  border: '#8A9196',
  text: INK,
  textSecondary: '#5F666B',
  accent: '#086F91',
  onAccent: WHITE,
  accentTint: '#EBF5FA',
  success: '#0A7028',
  warning: '#7A4B00',
  danger: '#B01C12',
  alarm: '#D91A1A',
  testAlarm: '#086F91',
  go: '#0F7F33',
  /** Text on `alarm`, `testAlarm` and `go`. */
  onFill: WHITE,
  favorite: '#B7791F',
  route: '#0B8FBC',
  glass: 'rgba(255, 255, 255, 0.92)',
  scrim: '#000000',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#151718',
  surface: '#2A2C2E',
  raised: '#45484B',
  divider: '#393A3B',
  border: '#747A7F',
  text: '#ECEDEE',
  textSecondary: '#A9AFB4',
  accent: '#4BADD6',
  onAccent: INK,
  accentTint: '#1F2629',
  success: '#6FD68C',
  warning: '#F5C26B',
  danger: '#FF8A80',
  alarm: '#D91A1A',
  testAlarm: '#086F91',
  go: '#0F7F33',
  onFill: WHITE,
  favorite: '#F5C26B',
  route: '#47C2F7',
  glass: 'rgba(42, 44, 46, 0.92)',
  scrim: '#000000',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const tonesByScheme: Record<ColorScheme, Record<Tone, ColorPair>> = {
  light: {
    neutral: { text: '#4A5156', background: lightColors.divider },
    accent: { text: lightColors.accent, background: '#E0F1F7' },
    success: { text: lightColors.success, background: '#E1F5E5' },
    warning: { text: lightColors.warning, background: '#FFEFD0' },
    danger: { text: lightColors.danger, background: '#FCE4E2' },
  },
  dark: {
    neutral: { text: '#C9CDD1', background: darkColors.divider },
    accent: { text: '#6CC1E5', background: '#16323E' },
    success: { text: darkColors.success, background: '#16331F' },
    warning: { text: darkColors.warning, background: '#3D2E10' },
    danger: { text: darkColors.danger, background: '#431C19' },
  },
};

export const avatarColorsByScheme: Record<ColorScheme, string[]> = {
  light: ['#DDF2F7', '#FFEFD0', '#FCE4E2', '#E7E3F7', '#E1F5E5', '#DFEAFB'],
  dark: ['#1B4150', '#4D3A14', '#542622', '#38305C', '#1D4429', '#20375C'],
};

export const incidentClassColors = {
  P: { background: '#D91A1A', text: WHITE },
  MZ: { background: '#0068E0', text: WHITE },
  AF: { background: '#8D949A', text: INK },
  C: { background: '#FC9E23', text: INK },
  PZR: { background: '#6142B8', text: WHITE },
} satisfies Record<string, ColorPair>;

export const MARK_COLORS = [
  '#0068E0',
  '#0F7F33',
  '#7A4B00',
  '#D91A1A',
  '#6142B8',
  '#086F91',
  '#FC9E23',
  '#4A5156',
] as const;
