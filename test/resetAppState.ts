import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { useOverlayStore } from '@/components/ui/overlay/overlayStore';
import { configureApp } from '@/constants/config';
import { useFavoritesStore } from '@/services/local/favoritesStore';
import { useReportDraftStore } from '@/services/local/reportDraftStore';
import { useSavedAreaStore } from '@/services/local/savedAreaStore';
import { clearSession } from '@/services/local/sessionStore';
import { useSettingsStore } from '@/services/local/settingsStore';

beforeEach(async () => {
  configureApp({ apiUrl: 'https://zastep.test' });
  clearSession();
  useSettingsStore.setState(useSettingsStore.getInitialState());
  useFavoritesStore.setState(useFavoritesStore.getInitialState());
  useReportDraftStore.setState(useReportDraftStore.getInitialState());
  useSavedAreaStore.setState(useSavedAreaStore.getInitialState());
  useOverlayStore.setState(useOverlayStore.getInitialState());
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
