import type { CodeSent, SignedIn } from '@swim/domain/api/replies';
import { emailField } from '@swim/domain/records/fields';
import { useState } from 'react';

import { createClient } from '@/lib/api/client';
import { CallFailure, NEEDS_CONNECTION } from '@/lib/api/failure';
import { serverUrl } from '@/lib/api/serverUrl';
import { requestCode, verifyCode } from '@/lib/api/signIn';

import { type Attempt, useAttempt } from './useAttempt';

interface CodeSignIn {
  email: string;
  setEmail: (email: string) => void;
  code: string;
  setCode: (code: string) => void;
  sent?: CodeSent & { email: string };
  send: Attempt<[]>;
  verify: Attempt<[]>;
  startOver: () => void;
  /** What the server, or the form, has against the address or code. */
  fieldProblem?: string;
  /** The server did not answer. */
  outage?: { title: string; cause?: string; retry: () => void };
}

export function useCodeSignIn(
  onSignedIn: (signedIn: SignedIn) => Promise<void>,
  knownEmail = '',
): CodeSignIn {
  const [client] = useState(() => createClient(serverUrl()));
  const [email, setEmail] = useState(knownEmail);
  const [code, setCode] = useState('');
  const [sent, setSent] = useState<CodeSignIn['sent']>();
  const [latest, setLatest] = useState<'send' | 'verify'>('send');

  const send = useAttempt(async () => {
    setLatest('send');
    const address = emailField.safeParse(email);
    if (!address.success) throw new Error(address.error.issues[0]?.message);
    setSent({ ...(await requestCode(client, address.data)), email: address.data });
    setCode('');
  });
  const verify = useAttempt(async () => {
    setLatest('verify');
    await onSignedIn(await verifyCode(client, email, code));
  });

  const { error, run } = latest === 'send' ? send : verify;
  const unanswered = error instanceof CallFailure && error.status === undefined;
  const cause = error?.message === NEEDS_CONNECTION ? undefined : error?.message;
  return {
    email,
    setEmail,
    code,
    setCode,
    sent,
    send,
    verify,
    startOver() {
      setSent(undefined);
      setLatest('send');
    },
    fieldProblem: unanswered ? undefined : error?.message,
    outage: unanswered ? { title: NEEDS_CONNECTION, cause, retry: run } : undefined,
  };
}
