import type { SecureStorage } from '@/services/device/secureStorage';

import { useFavoritesStore } from './favoritesStore';
import { useReportDraftStore } from './reportDraftStore';
import { useResponseQueue } from './responseQueue';
import { useSavedAreaStore } from './savedAreaStore';
import { restoreSession } from './sessionStore';
import { useSettingsStore } from './settingsStore';
import { useSharingStore } from './sharingStore';

const PERSISTED_STORES = [
  useSettingsStore,
  useResponseQueue,
  useSharingStore,
  useFavoritesStore,
  useSavedAreaStore,
  useReportDraftStore,
];

let runningRestore: Promise<unknown> | undefined;

/**
 * Loads whatever is not loaded yet, at app start and in background tasks.
 * Unreadable storage leaves the defaults in place, because the public map must still open.
 */
export async function restoreLocalState(secureStorage: SecureStorage): Promise<void> {
  const unloadedStores = PERSISTED_STORES.filter(({ persist }) => !persist.hasHydrated());
  // The app and a task can start together. A second load would overwrite what the first caller
  // has written in the meantime, such as a queued response.
  runningRestore ??= Promise.allSettled([
    restoreSession(secureStorage),
    ...unloadedStores.map(({ persist }) => persist.rehydrate()),
  ]).finally(() => (runningRestore = undefined));
  await runningRestore;
}
