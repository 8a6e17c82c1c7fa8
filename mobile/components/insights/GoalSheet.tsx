import { bestOf } from '@swim/domain/bests';
import { latestOfMainEvent, recentSwims } from '@swim/domain/coaching/recent';
import { DEFAULT_COURSE, eventKey, eventOf } from '@swim/domain/events';
import { targetProblem } from '@swim/domain/progress/goals';
import type { Goal } from '@swim/domain/records/goal';
import type { Swim } from '@swim/domain/records/swim';
import { formatTime } from '@swim/domain/time/format';
import { readFinalTime } from '@swim/domain/time/parse';
import { addMonths } from 'date-fns/addMonths';
import { type ReactElement, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useAttempt } from '@/hooks/useAttempt';
import { localDay } from '@/lib/dates';
import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { deleteRecord, newId, saveRecords } from '@/store/ledger/edits';

import { EventFields } from '../capture/EventFields';
import { ActionButton } from '../core/ActionButton';
import { ConfirmDialog } from '../core/ConfirmDialog';
import { DateField } from '../core/DateField';
import { FormSheet } from '../core/FormSheet';
import { ProblemText } from '../core/ProblemText';
import { TimeField } from '../core/TimeField';

interface Props {
  swimmerId: string;
  swims: Swim[];
  /** Absent for a new goal. */
  goal?: Goal;
  onClose: () => void;
}

const USUAL_MONTHS_AHEAD = 3;

export function GoalSheet({ swimmerId, swims, goal, onClose }: Props): ReactElement {
  const dispatch = useAccountDispatch();
  const course = useAccountState((state) => DEFAULT_COURSE[state.preferences.units]);
  const [now] = useState(() => Date.now());
  const [initial] = useState(() => ({
    ...eventOf(
      goal ?? latestOfMainEvent(recentSwims(swims)) ?? { stroke: 'FR', distance: 100, course },
    ),
    id: goal?.id ?? newId(),
    dueDate: goal?.dueDate ?? localDay(addMonths(now, USUAL_MONTHS_AHEAD).getTime()),
    target: goal ? formatTime(goal.targetMs) : '',
  }));
  const [typed, setTyped] = useState(initial);
  const [tried, setTried] = useState(false);
  const [deleting, setDeleting] = useState(false);

  const best = bestOf(swims, typed);
  const reading = readFinalTime(typed.target, typed.course);
  const sameEvent = goal !== undefined && eventKey(goal) === eventKey(typed);
  // A goal that has been reached can still have its date changed.
  const isNewTarget = reading.ms !== undefined && !(sameEvent && reading.ms === goal.targetMs);
  const problem = isNewTarget ? targetProblem(reading.ms, best) : reading.problem;

  const save = useAttempt(async () => {
    setTried(true);
    if (problem || reading.ms === undefined) return;
    const startMs = sameEvent ? goal.startMs : best?.totalMs;
    const record = { ...goal, ...typed, swimmerId, targetMs: reading.ms, startMs };
    await dispatch(saveRecords({ kind: 'goal', record }));
    onClose();
  });

  return (
    <FormSheet
      title={goal ? 'Edit goal' : 'New goal'}
      unsaved={!shallowEqual(typed, initial)}
      onClose={onClose}
    >
      <EventFields event={typed} onChange={(event) => setTyped({ ...typed, ...event })} />
      <TimeField
        label="Target time"
        aside={best && `PB ${formatTime(best.totalMs)}`}
        value={typed.target}
        reading={reading}
        problem={tried ? problem : undefined}
        onChangeText={(target) => setTyped({ ...typed, target })}
        onSubmitEditing={save.run}
      />
      <DateField
        label="By"
        value={typed.dueDate}
        minDate={localDay(now)}
        onChange={(dueDate) => setTyped({ ...typed, dueDate })}
      />
      <ProblemText>{save.problem}</ProblemText>
      <ActionButton label="Save goal" busy={save.busy} onPress={save.run} />
      {goal && <ActionButton look="danger" label="Delete goal" onPress={() => setDeleting(true)} />}
      {deleting && (
        <ConfirmDialog
          title="Delete this goal?"
          body="The swims stay as they are."
          confirmLabel="Delete"
          onConfirm={() => dispatch(deleteRecord('goal', typed.id)).then(onClose)}
          onCancel={() => setDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
