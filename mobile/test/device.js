/** Only the device is faked. The app, the server and its database are the real ones. */
require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-secure-store', () => require('./fakes/keychain'));
jest.mock('expo-network', () => require('./fakes/network'));
jest.mock('expo-notifications', () => require('./fakes/notifications'));
jest.mock('../lib/api/serverUrl', () => ({ serverUrl: () => process.env.TEST_SERVER_URL }));
