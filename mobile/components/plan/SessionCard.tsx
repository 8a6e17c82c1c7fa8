import type { TrainingSession } from '@swim/domain/records/trainingPlan';
import type { ReactElement } from 'react';

import { ActionButton } from '../core/ActionButton';
import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { Stack } from '../core/Stack';
import { Tag } from '../core/Tag';

interface Props {
  dayName: string;
  session: TrainingSession;
  onToggle: () => void;
}

export function SessionCard({ dayName, session, onToggle }: Props): ReactElement {
  const { focus, sets, done } = session;
  const action = done ? 'Mark not done' : 'Mark done';
  return (
    <Card testID="session">
      <Stack across="spread">
        <AppText look="label">{dayName}</AppText>
        {done && <Tag>Done</Tag>}
      </Stack>
      <AppText look="card">{focus}</AppText>
      {sets.map((set, index) => (
        <AppText key={index} tint={done ? 'quiet' : 'text'}>
          {set}
        </AppText>
      ))}
      <ActionButton
        compact
        look="outline"
        icon={done ? 'rotate-ccw' : 'check'}
        label={action}
        name={`${action}: ${dayName}`}
        onPress={onToggle}
      />
    </Card>
  );
}
