import type { SignedIn } from '@swim/domain/api/replies';

import { secretValue } from '@/lib/device/secretValue';

import { unwrap, wrap } from './format';

const KEY = 'sign-in';

/** The token and its account are one value, so that they can never belong to different users. */
export const savedSignIn = {
  async read(): Promise<SignedIn | undefined> {
    const text = await secretValue.getItemAsync(KEY);
    return text === null ? undefined : unwrap<SignedIn>(text);
  },
  write: (signedIn: SignedIn): Promise<void> => secretValue.setItemAsync(KEY, wrap(signedIn)),
  clear: (): Promise<void> => secretValue.deleteItemAsync(KEY),
};
