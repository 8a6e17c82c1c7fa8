import { lapsOf, velocity } from '../laps';
import { usualShare } from '../pacing/usual';
import type { Performance } from '../records/swim';
import { splitsOrFinish } from './draft';

/** In metres a second. A world record in the 50 Free averages about 2.5. */
const FASTEST_PLAUSIBLE = 3;
const SLOWEST_PLAUSIBLE = 0.15;

/** A lap's pace against that of the other laps, once the dive and the medley's legs are allowed for. */
const MISSED_TAP_RATIO = 1.65;
const DOUBLED_TAP_RATIO = 0.55;

/** For each lap, what looks wrong with it, if anything. A note never blocks saving. */
export function lapNotes(swim: Performance): (string | undefined)[] {
  const laps = lapsOf(splitsOrFinish(swim));
  const paces = laps.map((lap) => lap.lapMs / usualShare(swim, lap.from, lap.distance));
  return laps.map((lap, index) => {
    if (lap.lapMs <= 0) return undefined;
    const others = paces.filter((pace, other) => other !== index && pace > 0).sort((a, b) => a - b);
    const ratio = (paces[index] ?? NaN) / (others[Math.floor(others.length / 2)] ?? NaN);
    const speed = velocity(lap, swim.course);
    if (ratio < DOUBLED_TAP_RATIO) return 'Much quicker than the other laps. A doubled tap?';
    if (speed > FASTEST_PLAUSIBLE)
      return 'Faster than 3 m/s, beyond any record. Check the distance.';
    if (ratio > MISSED_TAP_RATIO) return 'Much slower than the other laps. A missed tap?';
    return speed < SLOWEST_PLAUSIBLE ? 'Very slow for the distance. Check the time.' : undefined;
  });
}
