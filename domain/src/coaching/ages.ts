import type { Swimmer } from '../records/swimmer';

export type Coached = Pick<Swimmer, 'name' | 'birthYear'>;

export interface AgeBand {
  /** Children get games and all four strokes in place of target times and specialising. */
  isChild: boolean;
  /** The days with a swim, 0 being Monday. The others are for rest. */
  days: number[];
  /** The most a session holds, in the pool's unit and in minutes. */
  volume: number;
  minutes: number;
  longestRepeat: number;
}

type Row = AgeBand & { upTo: number };

const UNDER_60: Row[] = [
  { upTo: 6, isChild: true, days: [1, 5], volume: 300, minutes: 25, longestRepeat: 25 },
  { upTo: 8, isChild: true, days: [1, 5], volume: 600, minutes: 35, longestRepeat: 50 },
  { upTo: 10, isChild: true, days: [0, 2, 5], volume: 1100, minutes: 45, longestRepeat: 100 },
  { upTo: 12, isChild: false, days: [0, 2, 3, 5], volume: 1700, minutes: 60, longestRepeat: 200 },
  { upTo: 14, isChild: false, days: [0, 2, 3, 5], volume: 2400, minutes: 75, longestRepeat: 200 },
  {
    upTo: 24,
    isChild: false,
    days: [0, 1, 3, 4, 5],
    volume: 3200,
    minutes: 90,
    longestRepeat: 400,
  },
  { upTo: 59, isChild: false, days: [0, 2, 5], volume: 2200, minutes: 60, longestRepeat: 200 },
];
const FROM_60: AgeBand = {
  isChild: false,
  days: [0, 2, 5],
  volume: 1500,
  minutes: 50,
  longestRepeat: 100,
};

/** By the age reached this year, since only the birth year is known. */
export function ageBandOf({ birthYear }: Coached, now: number): AgeBand {
  const age = new Date(now).getUTCFullYear() - birthYear;
  return UNDER_60.find(({ upTo }) => age <= upTo) ?? FROM_60;
}
