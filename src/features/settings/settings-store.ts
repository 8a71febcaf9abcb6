import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language, Product } from '@/api/types';

export type LanguageSetting = Language | 'system';
export type ThemeSetting = 'system' | 'light' | 'dark';
export type MapLayer = 'places' | 'events' | 'stations' | 'disruptions' | 'saved';

export type Settings = {
  hasOnboarded: boolean;
  language: LanguageSetting;
  theme: ThemeSetting;
  locationAsked: boolean;
  /** The journey planner's products; empty means all. */
  productFilters: Product[];
  stepFree: boolean;
  hiddenMapLayers: MapLayer[];
  /** The district filter of the news list; undefined means all districts. */
  newsDistrict?: string;
  /** The phone's time of the last complete sync, in epoch milliseconds. */
  lastFeedSync?: number;
};

const DEFAULT_SETTINGS: Settings = {
  hasOnboarded: false,
  language: 'system',
  theme: 'system',
  locationAsked: false,
  productFilters: [],
  stepFree: false,
  hiddenMapLayers: [],
};

export const useSettings = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function loadSettings(): Promise<void> {
  await useSettings.persist.rehydrate();
}

export function updateSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
}

export function resetSettings(): void {
  useSettings.setState(DEFAULT_SETTINGS, true);
}
