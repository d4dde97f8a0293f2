import type { Language } from '@/locales/i18n';

export interface SpeechService {
  hasVoice(language: Language): Promise<boolean>;
  /** Queues `text` after whatever is being spoken. */
  speak(text: string, language: Language): void;
  stop(): void;
}
