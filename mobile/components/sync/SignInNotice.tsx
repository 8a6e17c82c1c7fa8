import type { ReactElement } from 'react';

import { useSession } from '@/hooks/useSession';

import { ActionButton } from '../core/ActionButton';
import { Notice } from '../core/Notice';

export function SignInNotice(): ReactElement {
  const { signInAgain } = useSession();
  return (
    <Notice
      icon="log-in"
      title="Your sign-in has ended"
      body="Timing still works, and new swims wait on this phone."
    >
      <ActionButton compact label="Sign in again" onPress={signInAgain} />
    </Notice>
  );
}
