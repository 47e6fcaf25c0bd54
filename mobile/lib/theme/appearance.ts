import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'light' | 'dark';

interface AppearanceState {
  appearance: Appearance;
  restored: boolean;
}

/** Belongs to the device, so it outlasts signing out. `public/appearance.js` reads it too. */
export const useAppearance = create<AppearanceState>()(
  persist((): AppearanceState => ({ appearance: 'system', restored: false }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ appearance }) => ({ appearance }),
    onRehydrateStorage: () => (): void => void useAppearance.setState({ restored: true }),
  }),
);

export function setAppearance(appearance: Appearance): void {
  useAppearance.setState({ appearance });
}
