import type { Account } from '@swim/domain/api/replies';
import { type Purchase, tierAt, TRIAL_DAYS } from '@swim/domain/subscription';
import { addMonths } from 'date-fns/addMonths';

import { DAY_MS } from '../allowance';
import type { UserRow } from '../db/schema';
import { Refused } from '../http/refusal';

const MONTHS_BOUGHT = { monthly: 1, yearly: 12 };

export function accountOf(user: UserRow, now: number): Account {
  const { id, email, trialUsed } = user;
  const planExpiresAt = user.planExpiresAt?.toISOString();
  const plan = tierAt({ plan: user.plan, planExpiresAt, trialUsed }, now);
  return {
    id,
    email,
    createdAt: user.createdAt.toISOString(),
    plan,
    planExpiresAt: plan === 'free' ? undefined : planExpiresAt,
    trialUsed,
  };
}

export function requirePro(user: UserRow, now: number): void {
  if (accountOf(user, now).plan === 'free') {
    throw new Refused(403, 'pro_required', 'This needs Pro.');
  }
}

/** The account after a purchase. A repeated purchase adds no time, and none takes time away. */
export function afterPurchase(user: UserRow, purchase: Purchase, now: number): UserRow {
  if (purchase !== 'trial') {
    const bought = addMonths(now, MONTHS_BOUGHT[purchase]).getTime();
    const planExpiresAt = new Date(Math.max(bought, user.planExpiresAt?.getTime() ?? 0));
    return { ...user, plan: 'pro', planExpiresAt };
  }
  if (user.trialUsed) {
    throw new Refused(409, 'trial_used', 'This account has already had its free trial.');
  }
  if (accountOf(user, now).plan === 'pro') {
    throw new Refused(409, 'already_pro', 'This account already has Pro.');
  }
  const planExpiresAt = new Date(now + TRIAL_DAYS * DAY_MS);
  return { ...user, plan: 'trial', planExpiresAt, trialUsed: true };
}
