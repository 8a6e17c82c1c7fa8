import { eventProblem, POOLS, type SwimEvent } from '../events';
import type { Swim } from '../records/swim';
import { STROKE_GUIDES } from '../strokes/guides';

export type TapAt = 'length' | 'fifty' | 'finish';

/** What is about to be timed, and at which walls. */
export interface Setup extends SwimEvent, Pick<Swim, 'swimmerId' | 'context' | 'meetEventId'> {
  tapAt: TapAt;
}

/** Every `step` from the start, and then the finish. */
export function wallsEvery(step: number, distance: number): number[] {
  return Array.from({ length: Math.ceil(distance / step) }, (_, index) =>
    Math.min((index + 1) * step, distance),
  );
}

export function allWalls({ course, distance }: SwimEvent): number[] {
  return wallsEvery(POOLS[course].length, distance);
}

/** The distance of each tap that the watch expects after the start. */
export function tapWalls(setup: SwimEvent & { tapAt: TapAt }): number[] {
  if (setup.tapAt === 'length') return allWalls(setup);
  return wallsEvery(setup.tapAt === 'fifty' ? 50 : setup.distance, setup.distance);
}

/**
 * The event after choosing another stroke or course. An offered distance moves to the nearest one
 * still offered (400 metres becomes 500 yards); any other stays while it is possible.
 */
export function switchEvent(
  event: SwimEvent,
  change: Partial<Omit<SwimEvent, 'distance'>>,
): SwimEvent {
  const { stroke = event.stroke, course = event.course } = change;
  const next = { stroke, course, distance: event.distance };
  const offeredBefore = STROKE_GUIDES[event.stroke].distances(event.course);
  if (!offeredBefore.includes(event.distance) && !eventProblem(next)) return next;
  const remoteness = (distance: number): number => Math.abs(Math.log(distance / event.distance));
  const distance = STROKE_GUIDES[stroke]
    .distances(course)
    .reduce((nearest, offered) => (remoteness(offered) < remoteness(nearest) ? offered : nearest));
  return { ...next, distance };
}
