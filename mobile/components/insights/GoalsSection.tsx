import type { Goal } from '@swim/domain/records/goal';
import { type ReactElement, useState } from 'react';

import { useAccountState } from '@/store/hooks';
import { selectGoals } from '@/store/selectors/records';

import { ActionButton } from '../core/ActionButton';
import { Labelled } from '../core/Labelled';
import type { SwimmerPageProps } from '../paywall/SwimmerGate';
import { GoalCard } from './GoalCard';
import { GoalSheet } from './GoalSheet';

export function GoalsSection({ swimmer, swims }: SwimmerPageProps): ReactElement {
  const goals = useAccountState(selectGoals)
    .filter(({ swimmerId }) => swimmerId === swimmer.id)
    .sort((a, b) => a.dueDate.localeCompare(b.dueDate));
  const [sheet, setSheet] = useState<{ goal?: Goal }>();
  return (
    <Labelled label="Goals">
      {goals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} swims={swims} onEdit={() => setSheet({ goal })} />
      ))}
      <ActionButton look="outline" icon="plus" label="Add goal" onPress={() => setSheet({})} />

      {sheet && (
        <GoalSheet
          swimmerId={swimmer.id}
          swims={swims}
          goal={sheet.goal}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Labelled>
  );
}
