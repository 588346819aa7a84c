import { jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';

// Native modules that jest-expo does not replace with a working fake.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('expo-image', () => ({
  Image: Object.assign((props) => jest.requireActual('react').createElement('ExpoImage', props), {
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
    prefetch: jest.fn(async () => true),
  }),
}));
