import type { SignedIn } from '@swim/domain/api/replies';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/core/ActionButton';
import { AppText } from '@/components/core/AppText';
import { Notice } from '@/components/core/Notice';
import { Page } from '@/components/core/Page';
import { Stack } from '@/components/core/Stack';
import { TextField } from '@/components/core/TextField';
import { SocialSignIn } from '@/components/signIn/SocialSignIn';
import { Welcome } from '@/components/signIn/Welcome';
import { useCodeSignIn } from '@/hooks/useCodeSignIn';

interface Props {
  onSignedIn: (signedIn: SignedIn) => Promise<void>;
  /** The server has refused the token of the account that is open. */
  renewal?: { email: string; onCancel: () => void };
}

export function SignInScreen({ onSignedIn, renewal }: Props): ReactElement {
  const form = useCodeSignIn(onSignedIn, renewal?.email);
  const { sent, send, verify, outage } = form;
  return (
    <Page
      label="Swim Meet Timing"
      title={sent ? 'Enter your code' : renewal ? 'Sign in again' : 'Time every swim'}
      leave={
        sent
          ? { icon: 'arrow-left', label: 'Change address', onPress: form.startOver }
          : renewal && { icon: 'x', label: 'Not now', onPress: renewal.onCancel }
      }
      footer={
        sent ? (
          <ActionButton label="Sign in" busy={verify.busy} onPress={verify.run} />
        ) : (
          <ActionButton label="Send code" busy={send.busy} onPress={send.run} />
        )
      }
    >
      {/* First, and in place of the welcome, or a small screen would hide it. */}
      {outage && (
        <Notice urgent icon="wifi-off" title={outage.title} body={outage.cause}>
          <ActionButton compact look="outline" label="Retry" onPress={outage.retry} />
        </Notice>
      )}
      {sent ? (
        <>
          <AppText tint="quiet">
            {sent.delivery === 'mail'
              ? `We sent six digits to ${sent.email}. They work for 10 minutes.`
              : `This server sends no mail, so the code for ${sent.email} is printed in its terminal.`}
          </AppText>
          <TextField
            key="code"
            label="Code"
            figures
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
            value={form.code}
            problem={form.fieldProblem}
            onChangeText={form.setCode}
            onSubmitEditing={verify.run}
          />
          <Stack across="centre">
            <ActionButton
              compact
              look="outline"
              label="Send again"
              busy={send.busy}
              onPress={send.run}
            />
          </Stack>
        </>
      ) : (
        <>
          {renewal ? (
            <AppText tint="quiet">
              Your swims are safe on this phone, and will sync once you sign in to the same account.
            </AppText>
          ) : (
            !outage && <Welcome />
          )}
          <TextField
            key="email"
            label="E-mail"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            placeholder="you@example.com"
            value={form.email}
            problem={form.fieldProblem}
            onChangeText={form.setEmail}
            onSubmitEditing={send.run}
          />
          <SocialSignIn onSignedIn={onSignedIn} />
        </>
      )}
    </Page>
  );
}
