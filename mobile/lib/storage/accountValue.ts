import AsyncStorage from '@react-native-async-storage/async-storage';

import { unwrap, wrap } from './format';

interface AccountValue<T> {
  read(): Promise<T | undefined>;
  write(value: T): Promise<void>;
  remove(): Promise<void>;
}

/** One small value outside the store. Its key puts it among those that `eraseAccount` removes. */
export function accountValue<T extends object>(userId: string, name: string): AccountValue<T> {
  const key = `${userId}/${name}`;
  return {
    async read() {
      const text = await AsyncStorage.getItem(key);
      return text === null ? undefined : unwrap<T>(text);
    },
    write: (value) => AsyncStorage.setItem(key, wrap(value)),
    remove: () => AsyncStorage.removeItem(key),
  };
}
