import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { resetSettings } from '@/features/settings/settings-store';
import { hideToast } from '@/ui/toast';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottom-sheet-mock'));
// On Android, importing the picker requires its native modules.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({ useLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('react-native-maps', () => jest.requireActual('./react-native-maps-mock'));

// Jest has no layout engine, and FlashList renders no rows without sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// React records a stack trace and timings for every element. With Jest's stack depth of 100, and
// React Native's spy on performance.now, that takes a quarter of a test's time.
Error.stackTraceLimit = 20;
performance.now = () => Date.now();

// React Native's mock reports text at 200%.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

configure({ asyncUtilTimeout: 5000 });

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  hideToast();
  resetSettings();
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
  await AsyncStorage.clear();
});
