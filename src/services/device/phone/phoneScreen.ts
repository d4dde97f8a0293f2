import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import type { ScreenService } from '../screen';

function lockPortrait(): void {
  void lockAsync(OrientationLock.PORTRAIT_UP);
}

export const phoneScreen: ScreenService = {
  keepAwake() {
    void activateKeepAwakeAsync();
    return () => void deactivateKeepAwake();
  },

  lockPortrait,

  allowRotation() {
    void lockAsync(OrientationLock.DEFAULT);
    return lockPortrait;
  },
};
