import { eventOf, eventProblem, POOLS, type SwimEvent } from '@swim/domain/events';
import { allWalls } from '@swim/domain/stopwatch/setup';
import { STROKE_GUIDES } from '@swim/domain/strokes/guides';
import { type ReactElement, useState } from 'react';

import { FormSheet } from '../core/FormSheet';
import { Tiles } from '../core/Tiles';

interface Props {
  event: SwimEvent;
  aside?: string;
  onChange: (event: SwimEvent) => void;
}

const tileOf = (value: number): { value: number; label: string } => ({ value, label: `${value}` });

/** The stroke's usual distances, and under "Other" every distance that can be swum in this pool. */
export function DistanceTiles({ event, aside, onChange }: Props): ReactElement {
  const [choosingOther, setChoosingOther] = useState(false);
  const { longestRace, name } = POOLS[event.course];
  const offered = new Set([...STROKE_GUIDES[event.stroke].distances(event.course), event.distance]);
  const choose = (distance: number | 'other'): void => {
    setChoosingOther(distance === 'other');
    if (distance !== 'other') onChange({ ...eventOf(event), distance });
  };
  return (
    <>
      <Tiles<number | 'other'>
        figures
        label="Distance"
        aside={aside}
        choices={[
          ...[...offered].sort((a, b) => a - b).map(tileOf),
          { value: 'other', label: 'Other' },
        ]}
        value={event.distance}
        onChange={choose}
      />
      {choosingOther && (
        <FormSheet title="Other distance" onClose={() => setChoosingOther(false)}>
          <Tiles
            figures
            label={`In a ${name}`}
            choices={allWalls({ ...event, distance: longestRace })
              .filter((distance) => !eventProblem({ ...event, distance }))
              .map(tileOf)}
            value={event.distance}
            onChange={choose}
          />
        </FormSheet>
      )}
    </>
  );
}
