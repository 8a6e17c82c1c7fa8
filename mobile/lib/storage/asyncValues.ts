import AsyncStorage from '@react-native-async-storage/async-storage';

import { type KeyValues, type Pair, SCAN_PAGE_SIZE } from './types';

export const asyncValues: KeyValues = {
  async scan(prefix, onPage) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    for (let start = 0; start < keys.length; start += SCAN_PAGE_SIZE) {
      const pairs = await AsyncStorage.multiGet(keys.slice(start, start + SCAN_PAGE_SIZE));
      onPage(pairs.filter((pair): pair is Pair => pair[1] !== null));
    }
  },
  write: (pairs) => AsyncStorage.multiSet(pairs),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
