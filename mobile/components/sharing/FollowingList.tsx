import type { Share } from '@swim/domain/api/replies';
import { type ReactElement, useState } from 'react';

import { useShares } from '@/hooks/useShares';
import { useAccountState } from '@/store/hooks';
import { selectFollowings } from '@/store/selectors/sync';

import { ConfirmDialog } from '../core/ConfirmDialog';
import { InfoRow } from '../core/InfoRow';
import { RowCard } from '../core/RowCard';

export function FollowingList(): ReactElement | null {
  const { move } = useShares();
  const followings = useAccountState(selectFollowings);
  const [leaving, setLeaving] = useState<Share>();
  const close = (): void => setLeaving(undefined);
  return followings.length === 0 ? null : (
    <>
      <RowCard>
        {followings.map((share) => (
          <InfoRow
            key={share.id}
            title={`Stop following ${share.swimmerName}`}
            details={[`From ${share.ownerEmail}`]}
            onPress={() => setLeaving(share)}
          />
        ))}
      </RowCard>
      {leaving && (
        <ConfirmDialog
          title={`Stop following ${leaving.swimmerName}?`}
          body="Their times and meets leave your phones. To follow again you need a new invitation."
          confirmLabel="Stop following"
          onConfirm={() => move(leaving, 'decline').then(close)}
          onCancel={close}
        />
      )}
    </>
  );
}
