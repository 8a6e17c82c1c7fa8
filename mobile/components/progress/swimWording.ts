import type { Swim } from '@swim/domain/records/swim';

import { shortDate } from '@/lib/dates';

/** How far a time can be trusted: `16 Jan · Training · Hand-timed`. */
export function circumstancesOf(swim: Swim): string {
  const place = swim.context === 'meet' ? 'Meet' : 'Training';
  const timing = swim.source === 'stopwatch' ? ['Hand-timed'] : [];
  return [shortDate(swim.swamAt), place, ...timing].join(' · ');
}

/** Why a swim doesn't count, as a tag. */
export function voidTagOf(swim: Swim): string | undefined {
  if (swim.disqualified) return 'DQ';
  return swim.unfinished ? 'Unfinished' : undefined;
}
