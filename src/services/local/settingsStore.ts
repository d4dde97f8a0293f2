import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createStoreOptions } from './storeOptions';

export type MapLayer = 'hydrants' | 'houseNumbers' | 'roadNumbers' | 'kmPosts' | 'orthophoto';

export interface Settings {
  language: 'system' | 'pl' | 'en';
  appearance: 'system' | 'light' | 'dark';
  selectedBrigadeId: string | null;
  layerDefaults: Record<MapLayer, boolean>;
  isVoiceMuted: boolean;
}

const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  appearance: 'system',
  selectedBrigadeId: null,
  layerDefaults: {
    hydrants: false,
    houseNumbers: true,
    roadNumbers: true,
    kmPosts: false,
    orthophoto: false,
  },
  isVoiceMuted: false,
};

export const useSettingsStore = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, createStoreOptions('settings')),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
