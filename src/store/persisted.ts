import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** A store that is kept in AsyncStorage. It holds `initial` until `loaded` resolves. */
export function persisted<State>(name: string, initial: State) {
  const store = create<State>()(
    persist(() => initial, {
      name,
      version: 1,
      skipHydration: true,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
  return Object.assign(store, { loaded: Promise.resolve(store.persist.rehydrate()) });
}
