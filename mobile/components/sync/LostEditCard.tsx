import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { useResolution } from '@/hooks/useResolution';
import { useAccountState } from '@/store/hooks';
import type { Entry } from '@/store/ledger/entry';
import { dismissLostEdit, restoreLostEdit } from '@/store/ledger/resolutions';

import { ActionButton } from '../core/ActionButton';
import { Labelled } from '../core/Labelled';
import { Stack } from '../core/Stack';
import { describeSwim } from './describe';
import { FlagCard } from './FlagCard';
import { RecordSummary } from './RecordSummary';

export function LostEditCard({ entry }: { entry: Entry<'swim'> }): ReactElement {
  const { run, problem } = useResolution();
  const kept = useAccountState((state) => describeSwim(state, entry.record), shallowEqual);
  const lost = useAccountState(
    (state) => (entry.lostEdit ? describeSwim(state, entry.lostEdit) : []),
    shallowEqual,
  );
  const ref = { kind: entry.kind, id: entry.record.id };
  return (
    <FlagCard
      title="Sync conflict"
      body="This swim was changed on two phones, and the later change was kept. Restore puts the other in its place."
      problem={problem}
    >
      <Labelled label="Kept">
        <RecordSummary lines={kept} />
      </Labelled>
      <Labelled label="Other version">
        <RecordSummary lines={lost} />
      </Labelled>
      <Stack across="centre">
        <ActionButton
          compact
          grow={1}
          look="outline"
          label="Restore"
          onPress={() => run(restoreLostEdit(ref))}
        />
        <ActionButton
          compact
          grow={1}
          look="outline"
          label="Dismiss"
          onPress={() => run(dismissLostEdit(ref))}
        />
      </Stack>
    </FlagCard>
  );
}
