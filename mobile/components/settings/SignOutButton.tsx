import { type ReactElement, useState } from 'react';

import { useAttempt } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import { countOf } from '@/lib/wording';
import { useAccountState } from '@/store/hooks';
import { selectQueue, selectUnsyncedSwimCount } from '@/store/selectors/sync';

import { ActionButton } from '../core/ActionButton';
import { ConfirmDialog } from '../core/ConfirmDialog';
import { ProblemText } from '../core/ProblemText';

export function SignOutButton(): ReactElement {
  const { signOut } = useSession();
  const email = useAccountState((state) => state.account.email);
  const changes = useAccountState((state) => selectQueue(state).unsynced.length);
  const swims = useAccountState(selectUnsyncedSwimCount);
  const [warning, setWarning] = useState<string>();
  const attempt = useAttempt(async () => {
    if (changes === 0) return signOut();
    setWarning(swims > 0 ? countOf(swims, 'swim') : countOf(changes, 'change'));
  });
  return (
    <>
      <ActionButton
        look="outline"
        icon="log-out"
        label="Sign out"
        busy={attempt.busy}
        onPress={attempt.run}
      />
      <ProblemText>{attempt.problem}</ProblemText>
      {warning && (
        <ConfirmDialog
          title={`${warning} not synced yet`}
          body={`What has not synced stays on this phone, and is sent when you sign in here again as ${email}. Reminders stop until then.`}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={() => signOut()}
          onCancel={() => setWarning(undefined)}
        />
      )}
    </>
  );
}
