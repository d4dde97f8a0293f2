// Hermes has no Intl.PluralRules, without which i18next knows only the English plural forms.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from '@/locales/en.json';
import pl from '@/locales/pl.json';
import { useSettingsStore, type Settings } from '@/services/local/settingsStore';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'pl' | 'en';

export function resolveLanguage(setting: Settings['language']): Language {
  if (setting !== 'system') return setting;
  return getLocales()[0]?.languageCode === 'pl' ? 'pl' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { pl: { translation: pl }, en: { translation: en } },
  lng: resolveLanguage(useSettingsStore.getState().language),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

useSettingsStore.subscribe(({ language }, previousSettings) => {
  if (language !== previousSettings.language) void i18n.changeLanguage(resolveLanguage(language));
});
