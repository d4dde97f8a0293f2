import type { ScreenService } from '@/services/device/screen';

/** A browser window has no orientation to lock. */
export const browserScreen: ScreenService = {
  keepAwake() {
    // The API is absent on insecure origins, and refuses a hidden tab.
    const wakeLock = navigator.wakeLock?.request('screen').catch(() => undefined);
    return () => void wakeLock?.then((sentinel) => sentinel?.release());
  },
  lockPortrait: () => undefined,
  allowRotation: () => () => undefined,
};
