import type { Share } from '@swim/domain/api/replies';
import type { ReactElement } from 'react';

import { useAttempt } from '@/hooks/useAttempt';
import { useShares } from '@/hooks/useShares';

import { ActionButton } from '../core/ActionButton';
import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { ProblemText } from '../core/ProblemText';
import { Stack } from '../core/Stack';

export function InviteCard({ invite }: { invite: Share }): ReactElement {
  const { move } = useShares();
  const { run, busy, problem } = useAttempt((answer: 'accept' | 'decline') => move(invite, answer));
  return (
    <Card>
      <Stack gap={2}>
        <AppText look="card">Follow {invite.swimmerName}?</AppText>
        <AppText look="detail">From {invite.ownerEmail}</AppText>
      </Stack>
      <Stack across="centre">
        <ActionButton
          compact
          grow={1}
          label="Accept"
          disabled={busy}
          onPress={() => run('accept')}
        />
        <ActionButton
          compact
          grow={1}
          look="outline"
          label="Decline"
          disabled={busy}
          onPress={() => run('decline')}
        />
      </Stack>
      <ProblemText>{problem}</ProblemText>
    </Card>
  );
}
