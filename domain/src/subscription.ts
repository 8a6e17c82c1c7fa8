export const FREE_SWIMMER_LIMIT = 2;
export const TRIAL_DAYS = 7;

export const PURCHASES = ['trial', 'monthly', 'yearly'] as const;
export type Purchase = (typeof PURCHASES)[number];

export type Tier = 'free' | 'trial' | 'pro';

export interface Subscription {
  plan: Tier;
  planExpiresAt?: string;
  trialUsed: boolean;
}

/** The plan in force at an instant: an expired one is Free, with no server needed to say so. */
export function tierAt({ plan, planExpiresAt }: Subscription, now: number): Tier {
  return planExpiresAt && Date.parse(planExpiresAt) <= now ? 'free' : plan;
}

/** Whether an account may have this many owned, unarchived swimmers. */
export function allowsSwimmers(tier: Tier, count: number): boolean {
  return tier !== 'free' || count <= FREE_SWIMMER_LIMIT;
}
