import type { ReactElement } from 'react';

import { useAccountState } from '@/store/hooks';
import { selectInvites } from '@/store/selectors/sync';

import { Labelled } from '../core/Labelled';
import { InviteCard } from './InviteCard';

export function InviteList(): ReactElement | null {
  const invites = useAccountState(selectInvites);
  return invites.length === 0 ? null : (
    <Labelled label="Invitations">
      {invites.map((invite) => (
        <InviteCard key={invite.id} invite={invite} />
      ))}
    </Labelled>
  );
}
