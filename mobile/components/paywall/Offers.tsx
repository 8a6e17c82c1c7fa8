import { TRIAL_DAYS } from '@swim/domain/subscription';
import type { ComponentProps, ReactElement } from 'react';

import { useBack } from '@/hooks/useBack';
import type { Order, Purchasing } from '@/hooks/usePurchase';
import { useTier } from '@/hooks/useTier';
import { useAccountState } from '@/store/hooks';

import { ActionButton } from '../core/ActionButton';
import { AppText } from '../core/AppText';
import { ProblemText } from '../core/ProblemText';
import { Stack } from '../core/Stack';

type OrderProps = Pick<ComponentProps<typeof ActionButton>, 'busy' | 'onPress'>;

/** The Paywall's buttons, under what came of the last order. */
export function Offers({ purchasing }: { purchasing: Purchasing }): ReactElement {
  const back = useBack();
  const isFree = useTier() === 'free';
  const trialOpen = useAccountState((state) => !state.account.trialUsed) && isFree;
  const paidLook = isFree && !trialOpen ? 'main' : 'outline';
  const ordering = (order: Order): OrderProps => ({
    busy: purchasing.pending === order,
    onPress: () => purchasing.run(order),
  });
  return (
    <>
      <ProblemText>{purchasing.problem}</ProblemText>
      {purchasing.note && (
        <AppText role="alert" look="small">
          {purchasing.note}
        </AppText>
      )}
      <Stack across="centre">
        <ActionButton grow={1} look={paidLook} label="Monthly" {...ordering('monthly')} />
        <ActionButton grow={1} look={paidLook} label="Yearly" {...ordering('yearly')} />
      </Stack>
      {trialOpen && (
        <ActionButton label={`Start ${TRIAL_DAYS}-day free trial`} {...ordering('trial')} />
      )}
      {!isFree && <ActionButton label="Continue" onPress={back.onPress} />}
    </>
  );
}
