import type { ReactElement } from 'react';

import { useResolution } from '@/hooks/useResolution';
import { useAccountState } from '@/store/hooks';
import type { Entry } from '@/store/ledger/entry';
import { dismissLostEdit, restoreLostEdit } from '@/store/ledger/resolutions';

import { ActionButton } from '../core/ActionButton';
import { AppText } from '../core/AppText';
import { Labelled } from '../core/Labelled';
import { Stack } from '../core/Stack';
import { describeSwim } from './describe';
import { FlagCard } from './FlagCard';

export function LostEditCard({ entry }: { entry: Entry<'swim'> }): ReactElement {
  const { run, problem } = useResolution();
  const kept = useAccountState((state) => describeSwim(state, entry.record));
  const lost = useAccountState((state) => entry.lostEdit && describeSwim(state, entry.lostEdit));
  const ref = { kind: entry.kind, id: entry.record.id };
  return (
    <FlagCard
      title="Sync conflict"
      body="This swim was changed on two phones, and the later change was kept. Restore puts the other in its place."
      problem={problem}
    >
      <Labelled label="Kept">
        <AppText look="figure">{kept}</AppText>
      </Labelled>
      <Labelled label="Other version">
        <AppText look="figure">{lost}</AppText>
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
