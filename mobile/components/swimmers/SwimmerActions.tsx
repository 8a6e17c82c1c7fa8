import { useNavigation } from '@react-navigation/native';
import type { Swimmer } from '@swim/domain/records/swimmer';
import { type ReactElement, useState } from 'react';

import { useAttempt } from '@/hooks/useAttempt';
import { useSwimmerLimit } from '@/hooks/useSwimmerLimit';
import { countOf } from '@/lib/wording';
import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { deleteRecord, saveRecords } from '@/store/ledger/edits';
import { selectSwimsOf } from '@/store/selectors/records';

import { ConfirmDialog } from '../core/ConfirmDialog';
import { InfoRow } from '../core/InfoRow';
import { ProblemText } from '../core/ProblemText';
import { RowCard } from '../core/RowCard';

interface Props {
  swimmer: Swimmer;
  onDone: () => void;
}

export function SwimmerActions({ swimmer, onDone }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAccountDispatch();
  const { hasRoom } = useSwimmerLimit();
  const swimCount = useAccountState((state) => selectSwimsOf(state, swimmer.id).length);
  const [deleting, setDeleting] = useState(false);

  const toggleArchive = useAttempt(async () => {
    if (swimmer.archivedAt && !hasRoom) {
      navigation.navigate('Paywall');
    } else {
      const archivedAt = swimmer.archivedAt ? undefined : new Date().toISOString();
      await dispatch(saveRecords({ kind: 'swimmer', record: { ...swimmer, archivedAt } }));
    }
    onDone();
  });

  return (
    <>
      <RowCard>
        <InfoRow
          title="Share swimmer"
          details={['Let others follow']}
          onPress={() => {
            onDone();
            navigation.navigate('ShareSwimmer', { swimmerId: swimmer.id });
          }}
        />
        <InfoRow
          title={swimmer.archivedAt ? 'Restore swimmer' : 'Archive swimmer'}
          details={[swimmer.archivedAt ? 'Back into Capture' : 'Keeps every swim']}
          onPress={toggleArchive.run}
        />
        <InfoRow title="Delete swimmer" tint="slower" onPress={() => setDeleting(true)} />
      </RowCard>
      <ProblemText>{toggleArchive.problem}</ProblemText>
      {deleting && (
        <ConfirmDialog
          title={`Delete ${swimmer.name}?`}
          body={`This also deletes ${countOf(swimCount, 'swim')} and any meet events and goals, on every phone. It cannot be undone.`}
          confirmLabel="Delete"
          onConfirm={() => dispatch(deleteRecord('swimmer', swimmer.id)).then(onDone)}
          onCancel={() => setDeleting(false)}
        />
      )}
    </>
  );
}
