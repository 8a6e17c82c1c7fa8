import type { SignedIn } from '@swim/domain/api/replies';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { Provider } from 'react-redux';

import { Breakdown } from '@/components/core/Breakdown';
import { type Session, SessionContext } from '@/hooks/useSession';
import { endToken } from '@/lib/api/signIn';
import { deviceStorage } from '@/lib/storage/deviceStorage';
import { eraseAccount } from '@/lib/storage/eraseAccount';
import { loginSecret } from '@/lib/storage/loginSecret';
import { savedSignIn } from '@/lib/storage/savedSignIn';
import { AccountNavigator } from '@/navigation/AccountNavigator';
import { SignInScreen } from '@/screens/SignInScreen';
import { type OpenAccount, openAccount } from '@/services/openAccount';
import { selectCaptureUnderWay } from '@/store/selectors/capture';
import { accountReceived } from '@/store/slices/account';

type Gate =
  | { stage: 'opening' | 'broken' | 'signedOut' }
  | { stage: 'open'; account: OpenAccount; justSignedIn: boolean; renewing?: boolean };

/** Shows sign-in, or the app for the account that this phone is signed in to. */
export function SessionGate(): ReactElement | null {
  const [gate, setGate] = useState<Gate>({ stage: 'opening' });
  const account = gate.stage === 'open' ? gate.account : undefined;

  useEffect(() => {
    if (gate.stage !== 'opening') return;
    const reopen = async (): Promise<Gate> => {
      const saved = await savedSignIn.read();
      if (!saved) return { stage: 'signedOut' };
      const opened = await openAccount(saved);
      // A social login that renews the token comes back as a fresh launch.
      const renewing =
        (await loginSecret.read()) !== null && !selectCaptureUnderWay(opened.store.getState());
      return { stage: 'open', account: opened, justSignedIn: false, renewing };
    };
    reopen().then(setGate, () => setGate({ stage: 'broken' }));
  }, [gate.stage]);

  useEffect(() => () => void account?.close(), [account]);

  const session = useMemo(
    (): Session | undefined =>
      account && {
        client: account.client,
        syncNow: account.syncNow,
        signInAgain: () => setGate({ stage: 'open', account, justSignedIn: false, renewing: true }),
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
    await loginSecret.clear();
    await account?.close({ signingOut: account.store.getState().account.id !== signedIn.user.id });
    try {
      const opened = await openAccount(signedIn);
      opened.store.dispatch(accountReceived(signedIn.user));
      setGate({ stage: 'open', account: opened, justSignedIn: true });
    } catch {
      setGate({ stage: 'broken' });
    }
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
      if (gate.renewing) {
        const { email } = gate.account.store.getState().account;
        const onCancel = (): void =>
          void loginSecret.clear().finally(() => setGate({ ...gate, renewing: false }));
        return <SignInScreen onSignedIn={signIn} renewal={{ email, onCancel }} />;
      }
      return (
        <Provider store={gate.account.store}>
          <SessionContext value={session}>
            <AccountNavigator firstTab={gate.justSignedIn ? 'Swimmers' : 'Capture'} />
          </SessionContext>
        </Provider>
      );
  }
}
