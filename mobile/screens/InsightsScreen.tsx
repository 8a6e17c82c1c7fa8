import type { ReactElement } from 'react';

import { Page } from '@/components/core/Page';
import { GoalsSection } from '@/components/insights/GoalsSection';
import { TipsSection } from '@/components/insights/TipsSection';
import { TrendsSection } from '@/components/insights/TrendsSection';
import { VelocitySection } from '@/components/insights/VelocitySection';
import { SwimmerGate, type SwimmerPageProps } from '@/components/paywall/SwimmerGate';
import { useBack } from '@/hooks/useBack';
import type { RouteProps } from '@/lib/routes';

function InsightsPage({ swimmer, swims }: SwimmerPageProps): ReactElement {
  return (
    <Page label={swimmer.name} title="Swim insights" leave={useBack()}>
      <TipsSection swimmerId={swimmer.id} swims={swims} />
      <GoalsSection swimmer={swimmer} swims={swims} />
      <TrendsSection swims={swims} />
      <VelocitySection swims={swims} />
    </Page>
  );
}

export function InsightsScreen({ route }: RouteProps<'Insights'>): ReactElement {
  return <SwimmerGate label="Insights" swimmerId={route.params.swimmerId} page={InsightsPage} />;
}
