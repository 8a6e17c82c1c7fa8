import { eventOf } from '@swim/domain/events';
import { changeEvent, changeEventProblem, type Draft } from '@swim/domain/review/draft';
import { type ReactElement, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { localDay, moveToDay } from '@/lib/dates';
import { correctDraft } from '@/store/captureFlow';
import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { selectSquad, selectSwimmers } from '@/store/selectors/swimmers';

import { ContextTiles } from '../capture/ContextTiles';
import { EventFields } from '../capture/EventFields';
import { ActionButton } from '../core/ActionButton';
import { DateField } from '../core/DateField';
import { FormSheet } from '../core/FormSheet';
import { ProblemText } from '../core/ProblemText';
import { SwimmerDropdown } from '../swimmers/SwimmerDropdown';

interface Props {
  draft: Draft;
  onClose: () => void;
}

export function DetailsSheet({ draft, onClose }: Props): ReactElement {
  const dispatch = useAccountDispatch();
  const squad = useAccountState(selectSquad);
  const swimmers = useAccountState(selectSwimmers).filter(
    (swimmer) => swimmer.id === draft.swimmerId || squad.includes(swimmer),
  );
  const [today] = useState(() => localDay(Date.now()));
  const initial = {
    ...eventOf(draft),
    swimmerId: draft.swimmerId,
    context: draft.context,
    swamAt: draft.swamAt,
  };
  const [details, setDetails] = useState(initial);
  const change = (part: Partial<typeof details>): void => setDetails({ ...details, ...part });
  const unsaved = !shallowEqual(details, initial);
  const problem = changeEventProblem(draft, details);

  const apply = (): void => {
    const { swimmerId, context, swamAt } = details;
    const sameRace = swimmerId === draft.swimmerId && context === 'meet';
    const meetEventId = sameRace ? draft.meetEventId : undefined;
    const corrected = changeEvent({ ...draft, swimmerId, context, swamAt, meetEventId }, details);
    if (unsaved) dispatch(correctDraft(corrected));
    onClose();
  };

  return (
    <FormSheet title="Correct the details" unsaved={unsaved} onClose={onClose}>
      <SwimmerDropdown
        swimmers={swimmers}
        value={details.swimmerId}
        onChange={(swimmerId) => change({ swimmerId })}
      />
      <EventFields event={details} onChange={change} />
      <ProblemText>{problem}</ProblemText>
      <ContextTiles value={details.context} onChange={(context) => change({ context })} />
      <DateField
        label="Date"
        value={localDay(details.swamAt)}
        maxDate={today}
        onChange={(day) => change({ swamAt: moveToDay(details.swamAt, day) })}
      />
      <ActionButton label="Apply" disabled={problem !== undefined} onPress={apply} />
    </FormSheet>
  );
}
