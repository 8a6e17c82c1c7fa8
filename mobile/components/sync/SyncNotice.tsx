import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { selectInvites } from '@/store/selectors/sync';
import { syncProgressed } from '@/store/slices/sync';

import { ActionButton } from '../core/ActionButton';
import { Notice } from '../core/Notice';
import { SyncTrouble } from './SyncTrouble';

/** Draws nothing unless sync needs the user, or an invitation has just arrived. */
export function SyncNotice(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAccountDispatch();
  const invited = useAccountState((state) =>
    selectInvites(state).some(({ id }) => id === state.sync.announcedShareId),
  );
  const openInvites = (): void => {
    dispatch(syncProgressed({ announcedShareId: undefined }));
    navigation.navigate('Tabs', { screen: 'Swimmers' }, { pop: true });
  };
  return (
    <>
      <SyncTrouble />
      {invited && (
        <Notice icon="mail" title="You have a new invitation">
          <ActionButton compact look="outline" label="Open invitation" onPress={openInvites} />
        </Notice>
      )}
    </>
  );
}
