import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';

import { useOverlayStore } from '@/components/ui/overlay/overlayStore';
import { configureApp } from '@/constants/config';
import { useFavoritesStore } from '@/services/local/favoritesStore';
import { useSavedAreaStore } from '@/services/local/savedAreaStore';
import { clearSession } from '@/services/local/sessionStore';
import { useSettingsStore } from '@/services/local/settingsStore';

// A query with a `gcTime` of its own leaves a timer behind, which must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  configureApp({ apiUrl: 'https://zastep.test' });
  clearSession();
  useSettingsStore.setState(useSettingsStore.getInitialState());
  useFavoritesStore.setState(useFavoritesStore.getInitialState());
  useSavedAreaStore.setState(useSavedAreaStore.getInitialState());
  useOverlayStore.setState(useOverlayStore.getInitialState());
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
