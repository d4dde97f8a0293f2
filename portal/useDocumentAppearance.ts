import { useLayoutEffect } from 'react';

import { useTheme } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';

/** Sets the document's title and language, and exposes the theme's colors as CSS variables. */
export function useDocumentAppearance(title: string): void {
  const { scheme, colors, tones } = useTheme();
  const language = useLanguage();

  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.colorScheme = scheme;
    for (const [name, color] of Object.entries(colors)) style.setProperty(`--${name}`, color);
    for (const [name, tone] of Object.entries(tones)) {
      style.setProperty(`--${name}Background`, tone.background);
    }
  }, [scheme, colors, tones]);

  useLayoutEffect(() => {
    document.documentElement.lang = language;
    document.title = title;
  }, [language, title]);
}
