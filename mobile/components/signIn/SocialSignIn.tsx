import type { SignedIn } from '@swim/domain/api/replies';
import type { ReactElement } from 'react';

import { useSocialSignIn } from '@/hooks/useSocialSignIn';

import { ActionButton } from '../core/ActionButton';
import { ProblemText } from '../core/ProblemText';

interface Props {
  onSignedIn: (signedIn: SignedIn) => Promise<void>;
}

export function SocialSignIn({ onSignedIn }: Props): ReactElement {
  const { provider, begin, busy, problem } = useSocialSignIn(onSignedIn);
  return (
    <>
      {provider && (
        <ActionButton
          look="outline"
          label={`Continue with ${provider}`}
          busy={busy}
          onPress={begin}
        />
      )}
      <ProblemText>{problem}</ProblemText>
    </>
  );
}
