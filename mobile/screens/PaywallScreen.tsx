import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/core/ActionButton';
import { AppText } from '@/components/core/AppText';
import { Page } from '@/components/core/Page';
import { Offers } from '@/components/paywall/Offers';
import { PaymentSwitch } from '@/components/paywall/PaymentSwitch';
import { PlanComparison } from '@/components/paywall/PlanComparison';
import { PlanStatus } from '@/components/paywall/PlanStatus';
import { useBack } from '@/hooks/useBack';
import { usePurchase } from '@/hooks/usePurchase';
import { useTier } from '@/hooks/useTier';
import type { SimulatedPayment } from '@/services/billing/localBilling';
import { useAccountState } from '@/store/hooks';

export function PaywallScreen(): ReactElement {
  const isFree = useTier() === 'free';
  const trialUsed = useAccountState((state) => state.account.trialUsed);
  const [payment, setPayment] = useState<SimulatedPayment>('success');
  const purchasing = usePurchase(payment);
  return (
    <Page
      label="Free and Pro"
      title={isFree ? 'Go Pro' : 'You have Pro'}
      leave={useBack()}
      footer={<Offers purchasing={purchasing} />}
    >
      <PlanStatus />
      <AppText tint="quiet">
        Billing is simulated: no money is taken, and nothing renews by itself.
        {isFree && trialUsed && ' Your free trial has ended.'}
      </AppText>
      <PlanComparison />
      <ActionButton
        look="outline"
        label="Restore"
        busy={purchasing.pending === 'restore'}
        onPress={() => purchasing.run('restore')}
      />
      <PaymentSwitch value={payment} onChange={setPayment} />
    </Page>
  );
}
