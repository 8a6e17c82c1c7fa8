import type { ReactElement } from 'react';

import { ActionButton } from '@/components/core/ActionButton';
import { AppText } from '@/components/core/AppText';
import { InfoRow } from '@/components/core/InfoRow';
import { Notice } from '@/components/core/Notice';
import { Page } from '@/components/core/Page';
import { RowCard } from '@/components/core/RowCard';
import { describeLastSync, describeWaiting } from '@/components/sync/describe';
import { FlaggedEntry } from '@/components/sync/FlaggedEntry';
import { SignInNotice } from '@/components/sync/SignInNotice';
import { useAttempt } from '@/hooks/useAttempt';
import { useBack } from '@/hooks/useBack';
import { useSession } from '@/hooks/useSession';
import { countOf } from '@/lib/wording';
import { useAccountState } from '@/store/hooks';
import { selectQueue, selectSyncProblem } from '@/store/selectors/sync';

const MOST_SHOWN = 20;

export function SyncStatusScreen(): ReactElement {
  const { syncNow } = useSession();
  const attempt = useAttempt(syncNow);
  const { flagged } = useAccountState(selectQueue);
  const waiting = useAccountState(describeWaiting);
  const lastSync = useAccountState(describeLastSync);
  const problem = useAccountState(selectSyncProblem);
  const signInNeeded = useAccountState((state) => state.sync.signInNeeded);
  const unreadable = useAccountState((state) => state.ledger.unreadable);
  return (
    <Page
      label="Account"
      title="Sync status"
      leave={useBack()}
      footer={
        !signInNeeded && (
          <ActionButton
            icon="refresh-cw"
            label="Sync now"
            busy={attempt.busy}
            onPress={attempt.run}
          />
        )
      }
    >
      <RowCard>
        <InfoRow title={waiting} details={[lastSync]} />
      </RowCard>
      {signInNeeded ? (
        <SignInNotice />
      ) : (
        problem && (
          <Notice
            urgent
            icon="cloud-off"
            title={problem}
            body="Your changes stay on this phone until they have synced."
          />
        )
      )}
      {unreadable > 0 && (
        <Notice
          title={`${countOf(unreadable, 'saved item')} could not be read`}
          body="Whatever had synced is fetched again from the server."
        />
      )}
      {flagged.slice(0, MOST_SHOWN).map((entry) => (
        <FlaggedEntry key={entry.record.id} entry={entry} />
      ))}
      {flagged.length > MOST_SHOWN && (
        <AppText tint="quiet">{flagged.length - MOST_SHOWN} more will follow these.</AppText>
      )}
    </Page>
  );
}
