import type { ReactElement } from 'react';

import { ActionButton } from '@/components/core/ActionButton';
import { EmptyState } from '@/components/core/EmptyState';
import { Labelled } from '@/components/core/Labelled';
import { Page } from '@/components/core/Page';
import { ProblemText } from '@/components/core/ProblemText';
import { CallProblem } from '@/components/paywall/CallProblem';
import { SwimmerGate, type SwimmerPageProps } from '@/components/paywall/SwimmerGate';
import { WeekDays } from '@/components/plan/WeekDays';
import { useBack } from '@/hooks/useBack';
import { useWeekPlan } from '@/hooks/useWeekPlan';
import { shortDate } from '@/lib/dates';
import type { RouteProps } from '@/lib/routes';

function PlanPage({ swimmer }: SwimmerPageProps): ReactElement {
  const { weekStart, plan, generate, toggleDone } = useWeekPlan(swimmer.id);
  const footer = (
    <>
      <CallProblem error={generate.error} />
      <ProblemText>{toggleDone.problem}</ProblemText>
      <ActionButton
        look={plan ? 'outline' : 'main'}
        label="Generate"
        busy={generate.busy}
        onPress={generate.run}
      />
    </>
  );
  return (
    <Page label={swimmer.name} title="Training plan" leave={useBack()} footer={footer}>
      <Labelled
        label={`Week of ${shortDate(weekStart)}`}
        aside={
          plan &&
          `${plan.sessions.filter(({ done }) => done).length} of ${plan.sessions.length} done`
        }
      >
        {plan ? (
          <WeekDays plan={plan} onToggle={toggleDone.run} />
        ) : (
          <EmptyState
            icon="clipboard"
            title="No plan for this week"
            body="Tap Generate for a week fitted to this swimmer’s age, main event and splits."
          />
        )}
      </Labelled>
    </Page>
  );
}

export function TrainingPlanScreen({ route }: RouteProps<'TrainingPlan'>): ReactElement {
  return <SwimmerGate label="Training plan" swimmerId={route.params.swimmerId} page={PlanPage} />;
}
