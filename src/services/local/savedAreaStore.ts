import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Coordinates } from '@/models/geo';

import { createStoreOptions } from './storeOptions';

export interface Station extends Coordinates {
  name: string;
}

export interface SavedArea {
  station: Station;
  sizeBytes: number;
  /** Epoch milliseconds. */
  savedAt: number;
}

interface SavedAreaState {
  area: SavedArea | null;
  /** Present while a download runs; `progress` is from 0 to 1. */
  download: { progress: number; controller: AbortController } | null;
  hasDownloadFailed: boolean;
}

export const useSavedAreaStore = create<SavedAreaState>()(
  persist((): SavedAreaState => ({ area: null, download: null, hasDownloadFailed: false }), {
    ...createStoreOptions<SavedAreaState, Pick<SavedAreaState, 'area'>>('savedArea'),
    partialize: ({ area }) => ({ area }),
  }),
);
