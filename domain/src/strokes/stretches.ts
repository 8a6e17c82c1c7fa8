import { timeAt } from '../laps';
import type { Performance } from '../records/swim';
import { formatGap, formatTime, truncateToHundredths } from '../time/format';
import type { ReadOutCell, ReadOutTable } from './types';

interface Stretch {
  label: string;
  from: number;
  to: number;
}

/** The time between two walls when both have a split, in hundredths as the laps are shown. */
export function timeBetween(swim: Performance, from: number, to: number): number | undefined {
  const startMs = timeAt(swim, from);
  const endMs = timeAt(swim, to);
  if (startMs === undefined || endMs === undefined) return undefined;
  return truncateToHundredths(endMs) - truncateToHundredths(startMs);
}

/** `21.8%` */
export function formatShare(share: number): string {
  return `${(share * 100).toFixed(1)}%`;
}

/** A gap to another swim, toned by its sign; a dash where there is none. */
export function gapCell(gapMs: number | undefined): ReadOutCell {
  if (gapMs === undefined) return { text: '–' };
  if (gapMs === 0) return { text: formatGap(gapMs) };
  return { text: formatGap(gapMs), tone: gapMs < 0 ? 'faster' : 'slower' };
}

interface TableLayout {
  heading: string;
  stretches: Stretch[];
  withShare?: boolean;
}

/** A row for each stretch that splits bound, with the gap to the PB when it has any of them. */
export function stretchTable(
  swim: Performance,
  best: Performance | undefined,
  { heading, stretches, withShare }: TableLayout,
): ReadOutTable | undefined {
  const timed = stretches.flatMap(({ label, from, to }) => {
    const ms = timeBetween(swim, from, to);
    if (ms === undefined) return [];
    const bestMs = best && timeBetween(best, from, to);
    return [{ label, ms, gapMs: bestMs === undefined ? undefined : ms - bestMs }];
  });
  if (timed.length === 0) return undefined;
  const withGap = timed.some(({ gapMs }) => gapMs !== undefined);
  return {
    headings: [heading, 'Time', ...(withShare ? ['Share'] : []), ...(withGap ? ['vs PB'] : [])],
    rows: timed.map(({ label, ms, gapMs }) => ({
      label,
      cells: [
        { text: formatTime(ms) },
        ...(withShare ? [{ text: formatShare(ms / swim.totalMs) }] : []),
        ...(withGap ? [gapCell(gapMs)] : []),
      ],
    })),
  };
}

export function halvesTable(
  swim: Performance,
  best: Performance | undefined,
): ReadOutTable | undefined {
  const half = swim.distance / 2;
  const stretches = [
    { label: 'First', from: 0, to: half },
    { label: 'Second', from: half, to: swim.distance },
  ];
  return stretchTable(swim, best, { heading: 'Half', stretches, withShare: true });
}
