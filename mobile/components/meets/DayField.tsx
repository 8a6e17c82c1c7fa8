import { dayName } from '@swim/domain/meets/wallClock';
import type { ReactElement } from 'react';

import { Dropdown } from '../core/Dropdown';
import { Tiles } from '../core/Tiles';

interface Props {
  label: string;
  days: string[];
  value: string;
  problem?: string;
  onChange: (day: string) => void;
}

export const MOST_DAY_TILES = 4;

/** One of a few days: tiles for a weekend, a list for a longer meet. */
export function DayField({ days, ...field }: Props): ReactElement {
  const tiles = days.length <= MOST_DAY_TILES;
  const choices = days.map((value) => ({
    value,
    label: dayName(value, tiles ? 'EEE d' : undefined),
  }));
  return tiles ? <Tiles choices={choices} {...field} /> : <Dropdown choices={choices} {...field} />;
}
