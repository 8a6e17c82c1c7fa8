import type { Share } from '@swim/domain/api/replies';

import { selectInvites } from '@/store/selectors/sync';
import { syncProgressed } from '@/store/slices/sync';
import type { AccountStore } from '@/store/types';

import type { StartService } from './types';

interface Push {
  /** Resolves to this phone's push token, when the service has such a thing. */
  register(): Promise<string | undefined>;
  /** Calls back with each new invitation. Returns the way to stop. */
  onInvite(listener: (invite: Share) => void): () => void;
}

/** Needs no vendor: it hears of an invitation when sync adds one to the in-app list. */
function localPush(store: AccountStore): Push {
  return {
    register: () => Promise.resolve(undefined),
    onInvite(listener) {
      let known = selectInvites(store.getState());
      return store.subscribe(() => {
        const before = known;
        known = selectInvites(store.getState());
        if (known === before) return;
        known.filter(({ id }) => !before.some((old) => old.id === id)).forEach(listener);
      });
    },
  };
}

export const startPush: StartService = ({ store }) => {
  const push = localPush(store);
  void push.register();
  return {
    stop: push.onInvite(({ id }) => store.dispatch(syncProgressed({ announcedShareId: id }))),
  };
};
