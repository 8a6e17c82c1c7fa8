import { POOLS } from '@swim/domain/events';
import type { Problems } from '@swim/domain/records/fields';
import { type TypedSwim, typedWalls } from '@swim/domain/review/manual';
import { allWalls, type Setup } from '@swim/domain/stopwatch/setup';
import { readTime } from '@swim/domain/time/parse';
import { type ReactElement, useState } from 'react';

import { Tiles } from '../core/Tiles';
import { TimeField } from '../core/TimeField';

interface Props {
  setup: Setup;
  splits: TypedSwim['splits'];
  problems: Problems;
  onChange: (splits: TypedSwim['splits']) => void;
}

const INTERVALS = [25, 50, 100];

/** A field for each wall at the chosen interval. One with text in it always stays in view. */
export function TypedSplits({ setup, splits, problems, onChange }: Props): ReactElement | null {
  const [interval, setInterval] = useState(Infinity);
  const { length, unit } = POOLS[setup.course];
  const intervals = INTERVALS.filter((step) => step >= length && step < setup.distance);
  if (intervals.length === 0) return null;
  const typed = typedWalls(setup, splits);
  const walls = allWalls(setup).filter(
    (wall) => typed.includes(wall) || (wall < setup.distance && wall % interval === 0),
  );
  return (
    <>
      <Tiles
        label="Splits"
        aside="Optional"
        choices={[
          { value: Infinity, label: 'None' },
          ...intervals.map((value) => ({ value, label: `By ${value}` })),
        ]}
        value={interval}
        onChange={setInterval}
      />
      {walls.map((wall) => (
        <TimeField
          key={wall}
          label={`At ${wall} ${unit}`}
          aside="From the start"
          placeholder=""
          value={splits[wall] ?? ''}
          reading={readTime(splits[wall] ?? '', setup.course)}
          problem={problems[wall]}
          onChangeText={(text) => onChange({ ...splits, [wall]: text })}
        />
      ))}
    </>
  );
}
