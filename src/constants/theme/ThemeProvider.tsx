import { createContext, useContext, type ReactNode } from 'react';

import {
  avatarColorsByScheme,
  colorsByScheme,
  tonesByScheme,
  type ColorPair,
  type Colors,
  type ColorScheme,
  type Tone,
} from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  tones: Record<Tone, ColorPair>;
  avatarColors: string[];
}

function createTheme(scheme: ColorScheme): Theme {
  return {
    scheme,
    colors: colorsByScheme[scheme],
    tones: tonesByScheme[scheme],
    avatarColors: avatarColorsByScheme[scheme],
  };
}

export const themes = { light: createTheme('light'), dark: createTheme('dark') };

const ThemeContext = createContext(themes.light);

/** Nest a second provider to force a scheme on part of the tree. */
export function ThemeProvider({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
