import { VOICE_LOCALES, type SpeechService } from '@/services/device/speech';

const VOICE_LOAD_TIMEOUT_MS = 1000;

/** Browsers load voices lazily, and fire no event when there are none. */
async function loadVoices(): Promise<SpeechSynthesisVoice[]> {
  if (speechSynthesis.getVoices().length === 0) {
    await new Promise((resolve) => {
      speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
      setTimeout(resolve, VOICE_LOAD_TIMEOUT_MS);
    });
  }
  return speechSynthesis.getVoices();
}

export const browserSpeech: SpeechService = {
  hasVoice: async (language) => (await loadVoices()).some(({ lang }) => lang.startsWith(language)),

  speak(text, language) {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = VOICE_LOCALES[language];
    speechSynthesis.speak(utterance);
  },

  stop: () => speechSynthesis.cancel(),
};
