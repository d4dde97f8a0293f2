import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act } from 'react';

import { useOverlayStore } from '@/components/ui/overlay/overlayStore';
import { configureApp } from '@/constants/config';
import { useFavoritesStore } from '@/services/local/favoritesStore';
import { useSavedAreaStore } from '@/services/local/savedAreaStore';
import { clearSession } from '@/services/local/sessionStore';
import { useSettingsStore } from '@/services/local/settingsStore';

// TanStack Query notifies components from a timer, outside the act() of the step that caused it.
notifyManager.setNotifyFunction((notify) => Reflect.get(globalThis, 'IS_REACT_ACT_ENVIRONMENT') ? act(notify) : notify());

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
