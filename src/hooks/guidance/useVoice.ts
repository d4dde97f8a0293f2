import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useLanguage } from '@/hooks/useLanguage';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import { useSettingsStore } from '@/services/local/settingsStore';

/** Returns the function that speaks unless muted. Muting or unmounting ends the current speech. */
export function useSpeak() {
  const { speech } = useDeviceServices();
  const language = useLanguage();
  const isMuted = useSettingsStore((settings) => settings.isVoiceMuted);

  useEffect(() => (isMuted ? undefined : () => speech.stop()), [isMuted, speech]);

  return function speak(text: string): void {
    if (!isMuted) speech.speak(text, language);
  };
}

/** Checked again on each return to the app, since the user may have installed a voice. */
export function useIsVoiceMissing(): boolean {
  const { speech } = useDeviceServices();
  const language = useLanguage();
  const { data: hasVoice } = useQuery({
    queryKey: ['public', 'hasVoice', language],
    queryFn: () => speech.hasVoice(language),
    networkMode: 'always',
    staleTime: 0,
    meta: { persist: false },
  });
  return hasVoice === false;
}
