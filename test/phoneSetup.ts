import * as fc from 'fast-check';

fc.configureGlobal({ seed: 20270106 });

// Hermes lacks these, so code that leans on them should fail here too.
delete Intl.Segmenter;
delete Array.prototype.toSorted;

// React Native says this of itself, and gesture-handler chooses when to attach by it.
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' } });

// Native modules that the preset does not stand in for. `phone.ts` sets them up for each launch.
jest.mock('@react-native-async-storage/async-storage', () => ({ __esModule: true, default: {} }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () =>
  jest.requireActual('@/lib/theme/iconSet'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  useLocales: jest.fn(),
  getCalendars: jest.fn(() => [{ timeZone: process.env.TZ }]),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

// Nothing has a size here, so the list is given a screen and rows to fill it with.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(0),
    measureItemLayout: sized(64),
  };
});

// The router's test kit swaps in Reanimated's simple mock, which lacks what the sheet and the sortable list use.
jest.mock('react-native-reanimated/mock', () => {
  const mock = jest.requireActual('react-native-reanimated/mock');
  const { useState } = jest.requireActual('react');
  const makeMutable = (value) => ({
    value,
    get() {
      return this.value;
    },
    set(next) {
      this.value = next;
    },
    modify() {},
    addListener() {},
    removeListener() {},
  });
  return {
    ...mock,
    makeMutable,
    useSharedValue: (value) => useState(() => makeMutable(value))[0],
    useAnimatedRef: () => useState({ current: null })[0],
    isSharedValue: (value) => typeof value?.modify === 'function',
    useReducedMotion: () => false,
    isWorkletFunction: () => false,
    useFrameCallback: () => ({ setActive() {} }),
    useScrollViewOffset: () => makeMutable(0),
    LayoutAnimationConfig: ({ children }) => children,
  };
});
