import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { BrigadePin } from '@/models/brigadePins';

import { createStoreOptions } from './storeOptions';

/** Favourites stay on the device. Each is a copy of its pin, so that it needs no request. */
export const useFavoritesStore = create<{ favorites: BrigadePin[] }>()(
  persist(() => ({ favorites: [] as BrigadePin[] }), createStoreOptions('favorites')),
);

export function toggleFavorite({ id, name, kind, inRescueSystem, lat, lng }: BrigadePin): void {
  useFavoritesStore.setState(({ favorites }) => ({
    favorites: favorites.some((favorite) => favorite.id === id)
      ? favorites.filter((favorite) => favorite.id !== id)
      : [...favorites, { id, name, kind, inRescueSystem, lat, lng }],
  }));
}
