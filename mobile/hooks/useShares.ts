import type { Share } from '@swim/domain/api/replies';
import { emailField } from '@swim/domain/records/fields';

import { moveShare, postShare, type ShareMove } from '@/lib/api/shares';
import { useAccountStore } from '@/store/hooks';
import { findEntry } from '@/store/ledger/shelves';
import { shareReceived } from '@/store/slices/sync';

import { useSession } from './useSession';

interface Shares {
  invite: (swimmerId: string, typedEmail: string) => Promise<void>;
  move: (share: Share, move: ShareMove) => Promise<void>;
}

/** Both need a connection, and reject with words to show. */
export function useShares(): Shares {
  const { client, syncNow } = useSession();
  const store = useAccountStore();
  return {
    async invite(swimmerId, typedEmail) {
      const address = emailField.safeParse(typedEmail);
      if (!address.success) throw new Error(address.error.issues[0]?.message);
      if (findEntry(store.getState().ledger.shelves, 'swimmer', swimmerId)?.queued) await syncNow();
      store.dispatch(shareReceived(await postShare(client, swimmerId, address.data)));
    },
    async move({ id }, move) {
      try {
        store.dispatch(shareReceived(await moveShare(client, id, move)));
      } finally {
        // Brings or clears the swimmer, and drops an invitation that turned out to be withdrawn.
        syncNow().catch(() => undefined);
      }
    },
  };
}
