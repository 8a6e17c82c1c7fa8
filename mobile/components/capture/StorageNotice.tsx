import type { ReactElement } from 'react';

import { countOf } from '@/lib/wording';
import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { loadSwims } from '@/store/ledger/persistence';
import { retryAsked } from '@/store/slices/storageHealth';

import { ActionButton } from '../core/ActionButton';
import { Notice } from '../core/Notice';

/** What is wrong with the phone's storage, if anything. */
export function StorageNotice(): ReactElement | null {
  const dispatch = useAccountDispatch();
  const failing = useAccountState((state) => state.storageHealth.failing);
  const swims = useAccountState((state) => state.ledger.swims);
  const unreadable = useAccountState((state) => state.ledger.unreadable);
  const retry = (onPress: () => void): ReactElement => (
    <ActionButton compact look="outline" label="Try again" onPress={onPress} />
  );
  if (failing) {
    return (
      <Notice
        urgent
        title="This phone’s storage refused a write"
        body="Until it works again, closing the app would lose an unsaved race. Free some space."
      >
        {retry(() => dispatch(retryAsked()))}
      </Notice>
    );
  }
  if (swims === 'failed') {
    return (
      <Notice urgent title="Earlier swims could not be read" body="New ones can still be saved.">
        {retry(() => void dispatch(loadSwims()))}
      </Notice>
    );
  }
  return unreadable > 0 ? (
    <Notice
      title={`${countOf(unreadable, 'stored record')} could not be read`}
      body="All the others are whole. What had been synced comes back from the server."
    />
  ) : null;
}
