import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import * as appState from './fakes/appState';
import * as keychain from './fakes/keychain';
import * as network from './fakes/network';
import * as notifications from './fakes/notifications';

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  // Sync and reminders change the store by themselves, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await AsyncStorage.clear();
  for (const fake of [appState, keychain, network, notifications]) fake.reset();
});
