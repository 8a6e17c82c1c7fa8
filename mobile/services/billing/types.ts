import type { Purchase, Subscription } from '@swim/domain/subscription';

/** What the app needs of a store that sells Pro. */
export interface Billing {
  /** The plan last bought or restored on this phone, Free once it has expired. Works offline. */
  getStatus(): Promise<Subscription>;
  /** Rejects when the payment fails or is refused. */
  purchase(plan: Purchase): Promise<Subscription | 'cancelled'>;
  /** Brings back the account's plan, wherever it was bought. */
  restore(): Promise<Subscription>;
}
