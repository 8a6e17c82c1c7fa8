import type { TrainingPlan } from '@swim/domain/records/trainingPlan';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { measure } from '@/theme';

import { AppText } from '../core/AppText';
import { Stack } from '../core/Stack';
import { SessionCard } from './SessionCard';

interface Props {
  plan: TrainingPlan;
  /** Takes the session's place in the plan. */
  onToggle: (index: number) => void;
}

const DAYS = [0, 1, 2, 3, 4, 5, 6];

/** Monday to Sunday. A day with no session is a rest day. */
export function WeekDays({ plan, onToggle }: Props): ReactElement {
  return (
    <Stack>
      {DAYS.map((day) => {
        const dayName = format(addDays(parseISO(plan.weekStart), day), 'EEEE d MMM');
        const sessions = [...plan.sessions.entries()].filter(([, session]) => session.day === day);
        return sessions.length === 0 ? (
          <Stack key={day} accessible across="spread" style={styles.rest}>
            <AppText look="label">{dayName}</AppText>
            <AppText tint="quiet">Rest</AppText>
          </Stack>
        ) : (
          sessions.map(([index, session]) => (
            <SessionCard
              key={index}
              dayName={dayName}
              session={session}
              onToggle={() => onToggle(index)}
            />
          ))
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  rest: { paddingHorizontal: measure.section, paddingVertical: 4 },
});
