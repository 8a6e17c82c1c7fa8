import type { Share } from '@swim/domain/api/replies';

import { getShares, moveShare } from '@/lib/api/shares';

import type { ServiceContext } from '../types';

/** Inviting an address again makes a new share, so a revocation also covers all earlier ones. */
const covers = (revoked: Share, share: Share): boolean =>
  revoked.swimmerId === share.swimmerId &&
  revoked.viewerEmail === share.viewerEmail &&
  revoked.createdAt >= share.createdAt;

/** A server restored from a backup has forgotten the revocations since. This phone has not. */
export async function renewRevocations({ store, client }: ServiceContext): Promise<void> {
  const { account, sync } = store.getState();
  const revoked = sync.shares.filter(
    ({ status, ownerId }) => status === 'revoked' && ownerId === account.id,
  );
  if (revoked.length === 0) return;
  for (const share of await getShares(client)) {
    if (share.status !== 'revoked' && revoked.some((known) => covers(known, share))) {
      await moveShare(client, share.id, 'revoke');
    }
  }
}
