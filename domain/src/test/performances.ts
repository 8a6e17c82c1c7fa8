import fc from 'fast-check';

import { COURSES, eventProblem, POOLS, STROKES } from '../events';
import type { Course, Stroke, SwimEvent } from '../events';
import type { Swim } from '../records/swim';

/** `100 FR SCM` */
export function event(text: string): SwimEvent {
  const [distance, stroke, course] = text.split(' ');
  return { stroke: stroke as Stroke, distance: Number(distance), course: course as Course };
}

let made = 0;

/** A meet swim from equal laps in seconds, or from a final time alone. Each is an hour after the last. */
export function swim(text: string, seconds: number | number[], extra: Partial<Swim> = {}): Swim {
  const raced = event(text);
  const laps = Array.isArray(seconds) ? seconds : [seconds];
  let totalMs = 0;
  const splits = laps.map((lap, index) => ({
    distance: (raced.distance * (index + 1)) / laps.length,
    cumulativeMs: (totalMs += Math.round(lap * 1000)),
  }));
  const swamAt = new Date(Date.UTC(2026, 9, 1, ++made)).toISOString();
  return {
    ...raced,
    id: `swim-${String(made).padStart(6, '0')}`,
    swimmerId: 'swimmer-1',
    totalMs,
    splits: Array.isArray(seconds) ? splits : [],
    source: 'manual',
    context: 'meet',
    swamAt,
    updatedAt: swamAt,
    ...extra,
  };
}

export function withSplitsAt(whole: Swim, ...walls: number[]): Swim {
  return { ...whole, splits: whole.splits.filter(({ distance }) => walls.includes(distance)) };
}

export const EVERY_EVENT = STROKES.flatMap((stroke) =>
  COURSES.flatMap((course) =>
    Array.from({ length: 66 }, (_, index) => ({ stroke, course, distance: (index + 1) * 25 })),
  ),
).filter((raced) => !eventProblem(raced));

/** Any valid swim, short ones more often, with all, some or none of its splits. */
export const anySwim = fc
  .oneof(
    fc.constantFrom(...EVERY_EVENT),
    fc.constantFrom(...EVERY_EVENT.filter(({ distance }) => distance <= 200)),
  )
  .chain(({ distance, stroke, course }) => {
    const lengths = distance / POOLS[course].length;
    const each = { minLength: lengths, maxLength: lengths };
    return fc
      .tuple(
        fc.array(fc.integer({ min: 9_000, max: 54_000 }), each),
        fc.array(fc.boolean(), each),
        fc.constantFrom('all', 'some', 'none'),
      )
      .map(([laps, tapped, kept]) => {
        const whole = swim(
          `${distance} ${stroke} ${course}`,
          laps.map((ms) => ms / 1000),
        );
        const some = whole.splits.filter((_, index) => tapped[index] || index === lengths - 1);
        return { ...whole, splits: { all: whole.splits, some, none: [] }[kept] };
      });
  });
