import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { useTier } from '@/hooks/useTier';
import { useAccountState } from '@/store/hooks';

import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { Stack } from '../core/Stack';

const WORDING = {
  trial: { name: 'Pro trial', until: 'Trial ends' },
  pro: { name: 'Pro', until: 'Runs until' },
};

/** The trial or plan in force, and its end. Draws nothing on Free. */
export function PlanStatus(): ReactElement | null {
  const tier = useTier();
  const expiresAt = useAccountState((state) => state.account.planExpiresAt);
  if (tier === 'free') return null;
  const { name, until } = WORDING[tier];
  return (
    <Card look="feature" testID="plan-status">
      <Stack gap={2}>
        <AppText look="label" tint="quietOnFeature">
          Your plan
        </AppText>
        <AppText look="section" tint="onFeature">
          {name}
        </AppText>
        {expiresAt && (
          <AppText look="figure" tint="onFeature">
            {until} {format(expiresAt, 'd MMM yyyy')}
          </AppText>
        )}
      </Stack>
    </Card>
  );
}
