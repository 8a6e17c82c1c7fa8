import { bestOf } from '@swim/domain/bests';
import { eventName } from '@swim/domain/events';
import { goalPercent } from '@swim/domain/progress/goals';
import type { Goal } from '@swim/domain/records/goal';
import type { Swim } from '@swim/domain/records/swim';
import { formatTime } from '@swim/domain/time/format';
import { type ReactElement, useMemo, useState } from 'react';

import { localDay, shortDate } from '@/lib/dates';

import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { RoundButton } from '../core/RoundButton';
import { Stack } from '../core/Stack';
import { Meter } from '../progress/Meter';

interface Props {
  goal: Goal;
  swims: Swim[];
  onEdit: () => void;
}

function standingOf({ targetMs }: Goal, best: Swim | undefined): string {
  if (!best) return 'Not swum yet';
  const toGoMs = best.totalMs - targetMs;
  return `PB ${formatTime(best.totalMs)} · ${toGoMs > 0 ? `${formatTime(toGoMs)} to go` : 'Reached'}`;
}

export function GoalCard({ goal, swims, onEdit }: Props): ReactElement {
  const [today] = useState(() => localDay(Date.now()));
  const { best, percent } = useMemo(
    () => ({ best: bestOf(swims, goal), percent: goalPercent(goal, swims) }),
    [goal, swims],
  );
  const due = percent < 100 && goal.dueDate < today ? 'was due' : 'by';
  return (
    <Card testID="goal">
      <Stack across="centre">
        <Stack grow={1} gap={2}>
          <AppText look="card">{eventName(goal)}</AppText>
          <AppText look="figure">
            {formatTime(goal.targetMs)} {due} {shortDate(goal.dueDate)}
          </AppText>
        </Stack>
        <RoundButton icon="edit-2" label={`Edit goal: ${eventName(goal)}`} onPress={onEdit} />
      </Stack>
      <Meter height={4} share={percent / 100} tint={percent === 100 ? 'best' : 'text'} />
      <Stack across="spread">
        <Stack grow={1}>
          <AppText look="detail">{standingOf(goal, best)}</AppText>
        </Stack>
        <AppText look="figure">{percent}%</AppText>
      </Stack>
    </Card>
  );
}
