import { COURSES, POOLS, STROKE_NAMES, STROKES, type SwimEvent } from '@swim/domain/events';
import { switchEvent } from '@swim/domain/stopwatch/setup';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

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
  // With large text, sharing a row would cut SCM and SCY to the same letter.
  const sideBySide = useWindowDimensions().fontScale <= 1;
  return (
    <>
      <Stack across={sideBySide ? 'top' : undefined} gap={8}>
        <Dropdown
          label="Stroke"
          grow={sideBySide ? 2.1 : undefined}
          choices={STROKE_CHOICES}
          value={event.stroke}
          onChange={(stroke) => onChange(switchEvent(event, { stroke }))}
        />
        {!fixedCourse && (
          <Dropdown
            label="Course"
            grow={sideBySide ? 1 : undefined}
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
