import { secretValue } from '@/lib/device/secretValue';

const KEY = 'social-login';

/** Proves that this app began a social login. It is stored because the app may not outlive one. */
export const loginSecret = {
  read: (): Promise<string | null> => secretValue.getItemAsync(KEY),
  write: (secret: string): Promise<void> => secretValue.setItemAsync(KEY, secret),
  clear: (): Promise<void> => secretValue.deleteItemAsync(KEY),
};
