import AsyncStorage from '@react-native-async-storage/async-storage';

/** A browser has no keychain; the page's own storage is the nearest thing. */
export const secretValue = {
  getItemAsync: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  setItemAsync: (key: string, value: string): Promise<void> => AsyncStorage.setItem(key, value),
  deleteItemAsync: (key: string): Promise<void> => AsyncStorage.removeItem(key),
};
