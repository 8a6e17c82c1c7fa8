import { type ReactElement, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useResolution } from '@/hooks/useResolution';
import { useAccountDispatch, useAccountState } from '@/store/hooks';
import type { Entry } from '@/store/ledger/entry';
import { discardEdit, reassignSwim, retryRejected } from '@/store/ledger/resolutions';
import { selectSquad } from '@/store/selectors/swimmers';

import { ActionButton } from '../core/ActionButton';
import { ConfirmDialog } from '../core/ConfirmDialog';
import { Stack } from '../core/Stack';
import { SwimmerDropdown } from '../swimmers/SwimmerDropdown';
import { describeEntry } from './describe';
import { FlagCard } from './FlagCard';
import { RecordSummary } from './RecordSummary';

interface Props {
  entry: Entry;
  /** Its swimmer is gone. Otherwise the server refused it. */
  stranded: boolean;
}

export function SetAsideCard({ entry, stranded }: Props): ReactElement {
  const dispatch = useAccountDispatch();
  const { run, problem } = useResolution();
  const squad = useAccountState(selectSquad);
  const description = useAccountState((state) => describeEntry(state, entry), shallowEqual);
  const [chosenId, setChosenId] = useState<string>();
  const [discarding, setDiscarding] = useState(false);
  const ref = { kind: entry.kind, id: entry.record.id };
  const chosen = squad.find(({ id }) => id === chosenId) ?? squad[0];
  const remedy = squad.length > 0 ? 'Choose who swam it.' : 'Add a swimmer to move it to.';
  return (
    <FlagCard
      title={stranded ? 'This swim has no swimmer' : 'Refused by the server'}
      body={
        stranded
          ? `Its swimmer was deleted before it synced, so it is only on this phone. ${remedy}`
          : `${entry.rejection?.message} It is set aside on this phone.`
      }
      problem={problem}
    >
      <RecordSummary lines={description} />
      {stranded && squad.length > 0 && (
        <SwimmerDropdown bare swimmers={squad} value={chosen?.id} onChange={setChosenId} />
      )}
      <Stack across="centre">
        {stranded ? (
          <ActionButton
            compact
            grow={1}
            label="Move"
            disabled={!chosen}
            onPress={() => chosen && run(reassignSwim(ref.id, chosen.id))}
          />
        ) : (
          <ActionButton
            compact
            grow={1}
            look="outline"
            label="Resend"
            onPress={() => run(retryRejected(ref))}
          />
        )}
        <ActionButton
          compact
          grow={1}
          look="danger"
          label="Discard"
          onPress={() => setDiscarding(true)}
        />
      </Stack>
      {discarding && (
        <ConfirmDialog
          title="Discard this change?"
          body={`${description.join(' · ')}\nIt never reached the server, so it cannot be brought back.`}
          confirmLabel="Discard for good"
          onConfirm={() => dispatch(discardEdit(ref))}
          onCancel={() => setDiscarding(false)}
        />
      )}
    </FlagCard>
  );
}
