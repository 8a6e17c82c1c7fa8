import { POOLS } from '@swim/domain/events';
import type { Split } from '@swim/domain/records/swim';
import { type Draft, freeWalls, putSplit, removeSplit } from '@swim/domain/review/draft';
import { formatTime } from '@swim/domain/time/format';
import { readFinalTime, readTime } from '@swim/domain/time/parse';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '../core/ActionButton';
import { FormSheet } from '../core/FormSheet';
import { Tiles } from '../core/Tiles';
import { TimeField } from '../core/TimeField';

interface Props {
  draft: Draft;
  /** Absent for a new split. */
  split?: Split;
  onChange: (draft: Draft) => void;
  onClose: () => void;
}

export function SplitSheet({ draft, split, onChange, onClose }: Props): ReactElement {
  const walls = freeWalls(draft, split?.distance);
  const [initialText] = useState(split ? formatTime(split.cumulativeMs) : '');
  const [text, setText] = useState(initialText);
  const [distance, setDistance] = useState(split?.distance ?? walls[0] ?? draft.distance);
  const [submitted, setSubmitted] = useState(false);
  const reading = (distance === draft.distance ? readFinalTime : readTime)(text, draft.course);

  const close = (changed: Draft): void => {
    onChange(changed);
    onClose();
  };
  const apply = (): void => {
    setSubmitted(true);
    if (reading.ms === undefined) return;
    close(putSplit(draft, { distance, cumulativeMs: reading.ms }, split?.distance));
  };

  return (
    <FormSheet
      title={split ? 'Edit split' : 'Add a split'}
      unsaved={text !== initialText}
      onClose={onClose}
    >
      <TimeField
        label="Time from the start"
        selectTextOnFocus
        value={text}
        reading={reading}
        problem={submitted ? reading.problem : undefined}
        onChangeText={setText}
        onSubmitEditing={apply}
      />
      {walls.length > 1 && (
        <Tiles
          figures
          label={`At the wall (${POOLS[draft.course].unit})`}
          choices={walls.map((value) => ({ value, label: String(value) }))}
          value={distance}
          onChange={setDistance}
        />
      )}
      <ActionButton label={`Set the ${distance} split`} onPress={apply} />
      {split && draft.splits.length > 1 && (
        <ActionButton
          look="danger"
          label="Remove split"
          onPress={() => close(removeSplit(draft, split.distance))}
        />
      )}
    </FormSheet>
  );
}
