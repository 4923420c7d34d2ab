/* global jest */
// Jest has no phone, so native modules are mocked, by their own mocks where they ship one.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));

// The Supabase client wants a WebSocket class, which Node 20 lacks. Brolly never opens one.
globalThis.WebSocket ??= class {};

process.env.EXPO_PUBLIC_SUPABASE_URL = 'http://localhost';
process.env.EXPO_PUBLIC_SUPABASE_KEY = 'key';

// These tests run as a phone in airplane mode. What needs a server is tested in test/browser.
globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
