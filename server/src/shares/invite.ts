import { randomUUID } from 'node:crypto';

import type { Share } from '@swim/domain/api/replies';
import { and, eq } from 'drizzle-orm';

import { requirePro } from '../account/plan';
import { DAY_MS, spend } from '../allowance';
import type { Context } from '../context';
import { shares } from '../db/schema';
import { Refused } from '../http/refusal';
import { logFailure } from '../log';
import { asSoleWriter } from '../sign-in/sessions';
import { ownSwimmer } from '../swimmers/access';
import { findShares } from './queries';

/** Enough for both parents of a large squad, and too few for bulk mail. */
const INVITES_PER_DAY = 200;

async function mailInvitation({ sendMail, settings }: Context, share: Share): Promise<void> {
  const where = settings.publicUrl ? ` at ${settings.publicUrl}` : '';
  try {
    await sendMail?.({
      to: share.viewerEmail,
      subject: 'You are invited to follow a swimmer',
      text:
        `${share.ownerEmail} invites you to follow the times and meets of ${share.swimmerName}.\n\n` +
        `Sign in to Swim Meet Timing${where} as ${share.viewerEmail}, and accept under Swimmers.\n`,
    });
  } catch (error) {
    // The invitation stands, since the app lists it too.
    logFailure('Mailing an invitation', error);
  }
}

/** Invites an address to follow a swimmer. Asking again gives the same share and no second mail. */
export async function invite(
  context: Context,
  ownerId: string,
  { swimmerId, viewerEmail }: Pick<Share, 'swimmerId' | 'viewerEmail'>,
): Promise<Share> {
  const now = context.now();
  const thisPair = and(eq(shares.swimmerId, swimmerId), eq(shares.viewerEmail, viewerEmail));

  const { share, isNew } = await asSoleWriter(context.db, ownerId, async (tx, owner) => {
    await ownSwimmer(tx, owner, swimmerId);
    requirePro(owner, now);
    if (viewerEmail === owner.email) {
      throw new Refused(400, 'own_address', 'That is your own address.');
    }
    const [earlier] = await findShares(tx, thisPair);
    if (earlier && earlier.status !== 'revoked') return { share: earlier, isNew: false };

    await spend(tx, now, {
      key: `invites from ${ownerId}`,
      most: INVITES_PER_DAY,
      until: now + DAY_MS,
      refusal: {
        code: 'too_many_invites',
        message: `An account can send ${INVITES_PER_DAY} invitations a day.`,
      },
    });
    // A new id makes the viewer's cursor start from the beginning again.
    await tx.delete(shares).where(thisPair);
    await tx.insert(shares).values({
      id: randomUUID(),
      swimmerId,
      ownerId,
      viewerEmail,
      status: 'pending',
      createdAt: new Date(now),
    });
    const [made] = (await findShares(tx, thisPair)) as [Share];
    return { share: made, isNew: true };
  });

  if (isNew) await mailInvitation(context, share);
  return share;
}
