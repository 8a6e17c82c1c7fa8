import { POOLS, raceName } from '../events';
import type { UsualRange } from '../pacing/norms';
import { usualHalves } from '../pacing/usual';
import type { Performance } from '../records/swim';
import { formatGap, formatTime } from '../time/format';
import { timeBetween } from './stretches';
import type { PaceUnit, ReadOut, ReadOutFact, ReadOutTable } from './types';

const METRES_IN: Record<PaceUnit, number> = {
  m: POOLS.SCM.metresPerUnit,
  yd: POOLS.SCY.metresPerUnit,
};

/** Leaves out the parts that the splits do not give, and everything for an unfinished swim. */
export function readOutOf(
  swim: Performance,
  tables: (ReadOutTable | undefined)[],
  facts: (ReadOutFact | undefined)[],
): ReadOut {
  if (swim.unfinished) return { tables: [], facts: [] };
  return {
    tables: tables.filter((table) => table !== undefined),
    facts: facts.filter((fact) => fact !== undefined),
  };
}

/** Pace in the pool's own unit, with the chosen unit beside it when that is another. */
export function paceFact(swim: Performance, chosen: PaceUnit): ReadOutFact {
  const { unit } = POOLS[swim.course];
  const paceMs = (swim.totalMs * 100) / swim.distance;
  const pace = { label: `Pace per 100 ${unit}`, value: formatTime(paceMs) };
  if (chosen === unit) return pace;
  const chosenMs = (paceMs * METRES_IN[chosen]) / METRES_IN[unit];
  return { ...pace, note: `The same speed is ${formatTime(chosenMs)} per 100 ${chosen}.` };
}

/** Where the time lost from `beforeMs` to `afterMs` stands in the event's usual range. */
export function againstUsual(
  swim: Performance,
  beforeMs: number,
  afterMs: number,
  [p10, , p90]: UsualRange,
): string {
  const usualMs = (ratio: number): number => Math.round((beforeMs * (ratio - 1)) / 10) * 10;
  const [least, most] = [usualMs(p10), usualMs(p90)];
  const range = `the usual range for the ${raceName(swim)} at this pace, ${formatGap(least)} to ${formatGap(most)}.`;
  const lostMs = afterMs - beforeMs;
  if (lostMs < least) return `Below ${range}`;
  return lostMs > most ? `Above ${range}` : `Within ${range}`;
}

/** The second half against the first, set against what is usual in this stroke and distance. */
export function dropOffFact(swim: Performance): ReadOutFact | undefined {
  const half = swim.distance / 2;
  const firstMs = timeBetween(swim, 0, half);
  const secondMs = timeBetween(swim, half, swim.distance);
  if (!firstMs || !secondMs) return undefined;
  return {
    label: 'Second-half drop-off',
    value: formatGap(secondMs - firstMs),
    note: againstUsual(swim, firstMs, secondMs, usualHalves(swim)),
  };
}
