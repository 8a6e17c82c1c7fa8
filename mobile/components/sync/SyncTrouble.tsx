import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { countOf } from '@/lib/wording';
import { useAccountState } from '@/store/hooks';
import { selectQueue } from '@/store/selectors/sync';

import { ActionButton } from '../core/ActionButton';
import { Notice } from '../core/Notice';
import { SignInNotice } from './SignInNotice';

/** Draws nothing unless sync needs the user. Being offline needs no one. */
export function SyncTrouble(): ReactElement | null {
  const navigation = useNavigation();
  const signInNeeded = useAccountState((state) => state.sync.signInNeeded);
  const count = useAccountState((state) => selectQueue(state).flagged.length);
  const swimsOnly = useAccountState((state) =>
    selectQueue(state).flagged.every(({ kind }) => kind === 'swim'),
  );
  if (signInNeeded) return <SignInNotice />;
  if (count === 0) return null;
  const subject = countOf(count, swimsOnly ? 'swim' : 'change');
  return (
    <Notice icon="flag" title={`${subject} ${count === 1 ? 'needs' : 'need'} your decision`}>
      <ActionButton
        compact
        look="outline"
        label="Sort it out"
        onPress={() => navigation.navigate('SyncStatus')}
      />
    </Notice>
  );
}
