import * as Speech from 'expo-speech';

import { VOICE_LOCALES, type SpeechService } from '../speech';

export const phoneSpeech: SpeechService = {
  async hasVoice(language) {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.some((voice) => voice.language.toLowerCase().startsWith(language));
  },

  // In its own audio session iOS speaks despite the silent switch and lowers other audio.
  speak: (text, language) =>
    Speech.speak(text, { language: VOICE_LOCALES[language], useApplicationAudioSession: false }),

  stop: () => void Speech.stop(),
};
