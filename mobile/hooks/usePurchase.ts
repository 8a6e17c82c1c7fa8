import type { Purchase, Subscription } from '@swim/domain/subscription';
import { useState } from 'react';

import { localBilling, type SimulatedPayment } from '@/services/billing/localBilling';
import { useAccountStore } from '@/store/hooks';
import { accountReceived } from '@/store/slices/account';

import { type Attempt, useAttempt } from './useAttempt';
import { useSession } from './useSession';

export type Order = Purchase | 'restore';

export interface Purchasing extends Attempt<[Order]> {
  /** The order under way. */
  pending?: Order;
  /** How the last order ended, when the plan shown does not say it. */
  note?: string;
}

export function usePurchase(payment: SimulatedPayment): Purchasing {
  const { client } = useSession();
  const store = useAccountStore();
  const [last, setLast] = useState<{ order: Order; note?: string }>();
  const adopt = (subscription: Subscription): void => {
    store.dispatch(accountReceived({ ...store.getState().account, ...subscription }));
  };
  const attempt = useAttempt(async (order: Order) => {
    setLast({ order });
    const billing = localBilling(client, store.getState().account.id, payment);
    const outcome = await (order === 'restore' ? billing.restore() : billing.purchase(order));
    if (outcome === 'cancelled') {
      return setLast({ order, note: 'Purchase cancelled. Your plan has not changed.' });
    }
    adopt(outcome);
    if (order !== 'restore') return;
    const none = outcome.plan === 'free';
    setLast({ order, note: none ? 'This account has no plan to restore.' : 'Plan restored.' });
  });
  return { ...attempt, pending: attempt.busy ? last?.order : undefined, note: last?.note };
}
