import type { Share } from '@swim/domain/api/replies';
import { type ReactElement, useState } from 'react';

import { useShares } from '@/hooks/useShares';
import { useAccountState } from '@/store/hooks';

import { ActionButton } from '../core/ActionButton';
import { AppText } from '../core/AppText';
import { ConfirmDialog } from '../core/ConfirmDialog';
import { InfoRow } from '../core/InfoRow';
import { Labelled } from '../core/Labelled';
import { RowCard } from '../core/RowCard';

export function ViewerList({ swimmerId }: { swimmerId: string }): ReactElement {
  const { move } = useShares();
  const shares = useAccountState((state) => state.sync.shares).filter(
    (share) => share.swimmerId === swimmerId && share.status !== 'revoked',
  );
  const [revoking, setRevoking] = useState<Share>();
  const close = (): void => setRevoking(undefined);
  return (
    <Labelled label="Shared with">
      {shares.length === 0 ? (
        <AppText tint="quiet">No one yet.</AppText>
      ) : (
        <RowCard>
          {shares.map((share) => (
            <InfoRow
              key={share.id}
              title={share.viewerEmail}
              details={[share.status === 'active' ? 'Following' : 'Invited']}
              trailing={
                <ActionButton
                  compact
                  look="danger"
                  label="Revoke"
                  name={`Revoke ${share.viewerEmail}`}
                  onPress={() => setRevoking(share)}
                />
              }
            />
          ))}
        </RowCard>
      )}
      {revoking && (
        <ConfirmDialog
          title={`Stop sharing ${revoking.swimmerName}?`}
          body={`${revoking.viewerEmail} loses access at once, and their phone is cleared when it next connects.`}
          confirmLabel="Revoke access"
          onConfirm={() => move(revoking, 'revoke').then(close)}
          onCancel={close}
        />
      )}
    </Labelled>
  );
}
