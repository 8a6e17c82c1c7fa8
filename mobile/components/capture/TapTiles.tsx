import { POOLS } from '@swim/domain/events';
import type { Setup } from '@swim/domain/stopwatch/setup';
import type { ReactElement } from 'react';

import { useAccountDispatch } from '@/store/hooks';
import { setupChanged } from '@/store/slices/capture';

import { Tiles } from '../core/Tiles';

const TAP_CHOICES = [
  { value: 'length', label: 'Every length' },
  { value: 'fifty', label: 'Every 50' },
  { value: 'finish', label: 'Finish only' },
] as const;

/** In a 50 m pool every 50 is every length, so that is offered once. */
export function TapTiles({ setup }: { setup: Setup }): ReactElement {
  const dispatch = useAccountDispatch();
  const longCourse = POOLS[setup.course].length === 50;
  return (
    <Tiles
      label="Tap at"
      choices={TAP_CHOICES.filter(({ value }) => !longCourse || value !== 'fifty')}
      value={longCourse && setup.tapAt === 'fifty' ? 'length' : setup.tapAt}
      onChange={(tapAt) => dispatch(setupChanged({ tapAt }))}
    />
  );
}
