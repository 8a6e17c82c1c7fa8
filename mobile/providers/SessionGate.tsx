import type { SignedIn } from '@swim/domain/api/replies';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { Provider } from 'react-redux';

import { Breakdown } from '@/components/core/Breakdown';
import { type Session, SessionContext } from '@/hooks/useSession';
import { endToken } from '@/lib/api/signIn';
import { deviceStorage } from '@/lib/storage/deviceStorage';
import { eraseAccount } from '@/lib/storage/eraseAccount';
import { savedSignIn } from '@/lib/storage/savedSignIn';
import { AccountNavigator } from '@/navigation/AccountNavigator';
import { SignInScreen } from '@/screens/SignInScreen';
import { type OpenAccount, openAccount } from '@/services/openAccount';
import { accountReceived } from '@/store/slices/account';

type Gate =
  | { stage: 'opening' | 'broken' | 'signedOut' }
  | { stage: 'open'; account: OpenAccount; justSignedIn: boolean };

/** Shows sign-in, or the app for the account that this phone is signed in to. */
export function SessionGate(): ReactElement | null {
  const [gate, setGate] = useState<Gate>({ stage: 'opening' });
  const account = gate.stage === 'open' ? gate.account : undefined;

  useEffect(() => {
    if (gate.stage !== 'opening') return;
    const reopen = async (): Promise<Gate> => {
      const saved = await savedSignIn.read();
      if (!saved) return { stage: 'signedOut' };
      const opened = await openAccount(saved, () => undefined);
      return { stage: 'open', account: opened, justSignedIn: false };
    };
    reopen().then(setGate, () => setGate({ stage: 'broken' }));
  }, [gate.stage]);

  useEffect(() => () => void account?.close(), [account]);

  const session = useMemo(
    (): Session | undefined =>
      account && {
        client: account.client,
        async signOut(options) {
          await savedSignIn.clear();
          await account.close({ signingOut: true });
          if (options?.erase)
            await eraseAccount(deviceStorage, account.store.getState().account.id);
          else endToken(account.client).catch(() => undefined);
          setGate({ stage: 'signedOut' });
        },
      },
    [account],
  );

  const signIn = async (signedIn: SignedIn): Promise<void> => {
    await savedSignIn.write(signedIn);
    const opened = await openAccount(signedIn, () => undefined);
    opened.store.dispatch(accountReceived(signedIn.user));
    setGate({ stage: 'open', account: opened, justSignedIn: true });
  };

  switch (gate.stage) {
    case 'opening':
      return null;
    case 'broken':
      return (
        <Breakdown
          body="This phone’s storage could not be read. Nothing in it was changed."
          onRetry={() => setGate({ stage: 'opening' })}
        />
      );
    case 'signedOut':
      return <SignInScreen onSignedIn={signIn} />;
    case 'open':
      return (
        <Provider store={gate.account.store}>
          <SessionContext value={session}>
            <AccountNavigator firstTab={gate.justSignedIn ? 'Swimmers' : 'Capture'} />
          </SessionContext>
        </Provider>
      );
  }
}
