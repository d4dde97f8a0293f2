import type { Language } from '@/locales/i18n';

export const VOICE_LOCALES: Record<Language, string> = { pl: 'pl-PL', en: 'en-GB' };

export interface SpeechService {
  hasVoice(language: Language): Promise<boolean>;
  /** Queues `text` after whatever is being spoken. */
  speak(text: string, language: Language): void;
  stop(): void;
}
