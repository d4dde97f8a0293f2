export const LANGUAGES = ['pl', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;

/** The app sends its interface language as Accept-Language. Polish is the default. */
export function getRequestLanguage(acceptLanguageHeader: string | undefined): Language {
  return acceptLanguageHeader?.toLowerCase().startsWith('en') ? 'en' : 'pl';
}
