import { POOLS, type Stroke, STROKE_NAMES, type SwimEvent } from '../events';
import type { Phase } from '../pacing/scores';
import { usualShare } from '../pacing/usual';
import { STROKE_GUIDES } from '../strokes/guides';
import { MEDLEY_ORDER } from '../strokes/legs';
import { formatTime } from '../time/format';
import type { AgeBand } from './ages';

/** What the sets of one swimmer's week are cut to. */
export interface Fit {
  band: AgeBand;
  /** The main event, which also gives the pool, and its best if it has been swum. */
  event: SwimEvent;
  bestMs?: number;
  /** The distance of one session. */
  volume: number;
}

/** Sets that take `part` of a session. */
interface Repeats {
  part: number;
  each: number;
  most: number;
  what: string;
  restSeconds: number;
}

/** A rule of thumb: a lap from a push takes this much longer than one from a racing start. */
const WITHOUT_START = 1.08;

const DRILL_NAMES = { start: 'starts', turn: 'turns', finish: 'finishes', technique: 'drill' };

/** A repeat ends at a wall, and is no longer than suits the swimmer's age and stamina. */
function repeatOf({ band, event, volume }: Fit, wanted: number): number {
  const { length } = POOLS[event.course];
  const longest = Math.min(wanted, band.longestRepeat, volume / 6);
  return [400, 200, 100, 50].find((each) => each <= longest) ?? length;
}

function strokeInSet(stroke: Stroke): string {
  return stroke === 'IM' ? 'in medley order' : STROKE_NAMES[stroke].short;
}

export function repeats(fit: Fit, { part, each, most, what, restSeconds }: Repeats): string {
  const distance = repeatOf(fit, each);
  const pairs = Math.round((fit.volume * part) / distance / 2);
  const count = Math.min(most, Math.max(2, pairs * 2));
  return `${count} × ${distance} ${POOLS[fit.event.course].unit} ${what}; rest ${restSeconds} s`;
}

export function easySwim({ band, event, volume }: Fit, part: number, name: string): string {
  const distance = Math.max(1, Math.round((volume * part) / 50)) * 50;
  const care = band.isChild ? ', with an adult watching and rests when needed' : '';
  return `${name}: ${distance} ${POOLS[event.course].unit} easy, any stroke${care}`;
}

export function drillSet(fit: Fit, stroke: Stroke, aim: Phase | 'technique', part: number): string {
  const what = `${STROKE_NAMES[stroke].short} ${DRILL_NAMES[aim]}: ${STROKE_GUIDES[stroke].advice[aim].drill}`;
  // A start or a turn is one length's work, and a drill can run to two.
  const each = aim === 'technique' && !fit.band.isChild ? 50 : 25;
  return repeats(fit, { part, each, most: 8, what, restSeconds: aim === 'technique' ? 20 : 30 });
}

export function swimSet(fit: Fit, stroke: Stroke, part: number, how: string): string {
  // Butterfly falls apart over long repeats, so every other length of it is freestyle.
  const isFly = stroke === 'FL';
  const each = fit.band.isChild ? 50 : 100;
  const name = isFly ? 'alternating lengths of Fly and Free' : strokeInSet(stroke);
  return repeats(fit, { part, each, most: 12, what: `${name}, ${how}`, restSeconds: 20 });
}

export function kickSet(fit: Fit, stroke: Stroke, part: number): string {
  const what = stroke === 'IM' ? `kick ${strokeInSet(stroke)}` : `${strokeInSet(stroke)} kick`;
  return repeats(fit, { part, each: 50, most: 8, what, restSeconds: 20 });
}

export function sprintSet(fit: Fit, stroke: Stroke, part: number): string {
  const what = `${strokeInSet(stroke)}, ${fit.band.isChild ? 'fast, as a relay or a chase' : 'fast'}`;
  return repeats(fit, { part, each: 25, most: 8, what, restSeconds: 60 });
}

export function fourStrokeSets(fit: Fit): string[] {
  return MEDLEY_ORDER.map((stroke) => drillSet(fit, stroke, 'technique', 0.15));
}

/** Repeats at the pace of the best: one set, or one a leg for a medley. */
export function racePaceSets(fit: Fit, part: number): string[] {
  const { event, bestMs } = fit;
  const legs = STROKE_GUIDES[event.stroke].legs(event);
  const each = repeatOf(fit, Math.min(event.distance / 4, event.stroke === 'IM' ? 50 : 100));
  return legs.map(({ stroke, from, to }) => {
    // Repeats start from a push, so the first lap is left out of the pace, or else allowed for.
    const pushed = from === 0 && to > each ? each : from;
    const share = usualShare(event, pushed, to) * (pushed === 0 ? WITHOUT_START : 1);
    const paceMs = bestMs && (bestMs * share * each) / (to - pushed);
    const aim = paceMs ? `, about ${formatTime(Math.ceil(paceMs / 500) * 500)} each` : '';
    const what = `${STROKE_NAMES[stroke].short} at race pace${aim}`;
    const restSeconds = event.distance <= 2 * each ? 90 : 40;
    const most = Math.max(4, Math.min(12, Math.ceil(event.distance / each) * 2));
    return repeats(fit, { part: part / legs.length, each, most, what, restSeconds });
  });
}
