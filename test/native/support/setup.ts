// Loaded first for its stand-in of expo-linking, which otherwise needs a built app's manifest.
import 'expo-router/testing-library';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// Expo Router's testing library swaps Reanimated for this mock, which lacks much of its API.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

// Its Android build requires native dialog modules as soon as it is imported.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

// Nothing is laid out here, and a list with no size draws no rows. FlashList's own jestSetup mocks
// the same module, but also swaps the list for an export that this version lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screen,
    measureFirstChildLayout: () => screen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});

setUpTests();
// The first query of a screen waits for Babel to compile it.
configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => {
  // The app's stores and timers run for real, so its updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'error');
});

afterEach(() => {
  const loggedErrors = console.error.mock.calls;
  console.error.mockRestore();
  expect(loggedErrors).toEqual([]);
});
