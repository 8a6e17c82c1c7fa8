import type { SignedIn } from '@swim/domain/api/replies';
import { useEffect, useEffectEvent, useState } from 'react';

import { createClient } from '@/lib/api/client';
import { serverUrl } from '@/lib/api/serverUrl';
import { beginSocialLogin, finishSocialLogin, getSignInOptions } from '@/lib/api/signIn';
import { loginBrowser, type LoginReturn } from '@/lib/device/loginBrowser';
import { onReconnect } from '@/lib/device/network';
import { loginSecret } from '@/lib/storage/loginSecret';

import { useAttempt } from './useAttempt';

const FAILURES: Partial<Record<string, string>> = {
  cancelled: 'The sign-in was cancelled.',
  unverified_email: 'That account’s e-mail address is not verified. Sign in with a code instead.',
};
const PROVIDER_FAILED = 'The provider could not sign you in. Try again, or use a code.';

interface SocialSignIn {
  /** Absent unless the server has one. */
  provider?: string;
  begin: () => void;
  busy: boolean;
  problem?: string;
}

export function useSocialSignIn(onSignedIn: (signedIn: SignedIn) => Promise<void>): SocialSignIn {
  const [client] = useState(() => createClient(serverUrl()));
  const [provider, setProvider] = useState<string>();

  const { run, busy, problem } = useAttempt(async (returned?: LoginReturn) => {
    if (!returned) {
      const { url, secret } = await beginSocialLogin(client, loginBrowser.returnTo());
      await loginSecret.write(secret);
      return loginBrowser.open(url);
    }
    // Without a secret, this app began no login, and the link is someone else's or an old one.
    const secret = await loginSecret.read();
    if (!secret) return;
    await loginSecret.clear();
    if (!returned.code) throw new Error(FAILURES[returned.error ?? ''] ?? PROVIDER_FAILED);
    await onSignedIn(await finishSocialLogin(client, secret, returned.code));
  });

  const finish = useEffectEvent(run);
  useEffect(() => loginBrowser.onReturn((returned) => finish(returned)), []);

  useEffect(() => {
    const ask = (): void =>
      void getSignInOptions(client).then(
        ({ socialProvider }) => setProvider(socialProvider),
        () => undefined,
      );
    ask();
    return onReconnect(ask);
  }, [client]);

  return { provider, begin: () => run(), busy, problem };
}
