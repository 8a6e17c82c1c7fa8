import { eventProblem, POOLS, raceName } from '@swim/domain/events';
import type { Swim } from '@swim/domain/records/swim';
import { replaceResult } from '@swim/domain/results';
import { changeEvent, type Draft, markFinished } from '@swim/domain/review/draft';
import { allWalls, tapWalls } from '@swim/domain/stopwatch/setup';
import { formatTime } from '@swim/domain/time/format';
import type { ReactElement } from 'react';

import { correctDraft } from '@/store/captureFlow';
import { useAccountDispatch, useAccountState } from '@/store/hooks';

import { ActionButton } from '../core/ActionButton';
import { Notice } from '../core/Notice';

interface Props {
  draft: Draft;
  /** The result that the draft's meet event has already. */
  earlier?: Swim;
  onChange: (draft: Draft) => void;
}

/** The one thing that Review needs to ask about the swim just now, if any. */
export function DraftQuestion({ draft, earlier, onChange }: Props): ReactElement | null {
  const dispatch = useAccountDispatch();
  const tapAt = useAccountState((state) => state.capture.race?.setup.tapAt);
  const answer = (label: string, next: () => Draft, look?: 'outline'): ReactElement => (
    <ActionButton compact look={look} label={label} onPress={() => onChange(next())} />
  );
  const finished = (): Draft =>
    markFinished(draft, tapAt ? tapWalls({ ...draft, tapAt }) : allWalls(draft));

  if (draft.asking === 'finish') {
    return (
      <Notice
        icon="help-circle"
        title={`Was that the whole ${raceName(draft)}?`}
        body="There are fewer taps than walls. Half a race never becomes a best."
      >
        {answer(`Finished the ${draft.distance}`, finished)}
        {answer('Stopped early', () => ({ ...draft, asking: undefined }), 'outline')}
      </Notice>
    );
  }
  if (earlier) {
    const kind = earlier.source === 'stopwatch' ? 'hand time' : 'time';
    return (
      <Notice
        icon="help-circle"
        title={`This race already has a ${kind} of ${formatTime(earlier.totalMs)}`}
        body="A race counts once. Replacing it keeps the splits that still fit."
      >
        {answer(`Replace the ${kind}`, () => replaceResult(earlier, draft))}
        {answer('It was another race', () => ({ ...draft, meetEventId: undefined }), 'outline')}
      </Notice>
    );
  }
  if (draft.asking === 'walls') {
    return (
      <Notice
        title="Check the walls"
        body="Each split is at the wall that fits its time best. Tap one to move it."
      />
    );
  }
  if (!draft.unfinished) return null;
  const shorter = { ...draft, distance: draft.splits.at(-1)?.distance ?? 0 };
  return (
    <Notice
      title={`Stopped at ${shorter.distance} ${POOLS[draft.course].unit}`}
      body="It is kept in the history with its splits."
    >
      {answer(`Finished the ${draft.distance}`, finished, 'outline')}
      {!eventProblem(shorter) && (
        <ActionButton
          compact
          look="outline"
          label={`It was a ${raceName(shorter)}`}
          onPress={() => dispatch(correctDraft(changeEvent(draft, shorter)))}
        />
      )}
    </Notice>
  );
}
