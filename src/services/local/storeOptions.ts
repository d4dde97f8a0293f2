import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Options of a store kept in AsyncStorage. `restoreLocalState` loads it. */
export function createStoreOptions<State, StoredState = State>(
  name: string,
): PersistOptions<State, StoredState> {
  return {
    name: `zastep.${name}`,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  };
}
