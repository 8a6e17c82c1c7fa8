import { useNavigation } from '@react-navigation/native';
import { raceName } from '@swim/domain/events';
import { formatTime } from '@swim/domain/time/format';
import type { ReactElement } from 'react';

import type { SavedSwim } from '@/hooks/useSavedSwim';
import { shortDate } from '@/lib/dates';
import { useAccountDispatch } from '@/store/hooks';
import { deleteRecord } from '@/store/ledger/edits';

import { ConfirmDialog } from '../core/ConfirmDialog';

interface Props {
  saved: SavedSwim;
  onCancel: () => void;
}

export function DeleteSwimDialog({ saved, onCancel }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAccountDispatch();
  const { swim, swimmer } = saved;
  const which = `${formatTime(swim.totalMs)} in the ${raceName(swim)} on ${shortDate(swim.swamAt)}`;
  const remove = async (): Promise<void> => {
    await dispatch(deleteRecord('swim', swim.id));
    navigation.goBack();
  };
  return (
    <ConfirmDialog
      title="Delete this swim?"
      body={`${swimmer.name}’s ${which} goes for good, and the bests are worked out again without it.`}
      confirmLabel="Delete"
      onConfirm={remove}
      onCancel={onCancel}
    />
  );
}
