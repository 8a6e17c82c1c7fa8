import { COURSES, POOLS, STROKE_NAMES, STROKES, type SwimEvent } from '@swim/domain/events';
import { switchEvent } from '@swim/domain/stopwatch/setup';
import type { ReactElement } from 'react';

import { Dropdown } from '../core/Dropdown';
import { Stack } from '../core/Stack';
import { DistanceTiles } from './DistanceTiles';

interface Props {
  event: SwimEvent;
  /** Only ever given an event that can be swum. */
  onChange: (event: SwimEvent) => void;
  /** Hides the course, where a meet has set it. */
  fixedCourse?: boolean;
  distanceAside?: string;
}

const STROKE_CHOICES = STROKES.map((value) => ({ value, label: STROKE_NAMES[value].full }));
const COURSE_CHOICES = COURSES.map((value) => ({ value, label: value, detail: POOLS[value].name }));

export function EventFields({ event, onChange, fixedCourse, distanceAside }: Props): ReactElement {
  return (
    <>
      <Stack across="top" gap={8}>
        <Dropdown
          label="Stroke"
          grow={2.1}
          choices={STROKE_CHOICES}
          value={event.stroke}
          onChange={(stroke) => onChange(switchEvent(event, { stroke }))}
        />
        {!fixedCourse && (
          <Dropdown
            label="Course"
            grow={1}
            choices={COURSE_CHOICES}
            value={event.course}
            onChange={(course) => onChange(switchEvent(event, { course }))}
          />
        )}
      </Stack>
      <DistanceTiles event={event} aside={distanceAside} onChange={onChange} />
    </>
  );
}
