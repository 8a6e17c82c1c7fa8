export const STROKES = ['FR', 'BK', 'BR', 'FL', 'IM'] as const;
export type Stroke = (typeof STROKES)[number];

export const COURSES = ['SCM', 'LCM', 'SCY'] as const;
export type Course = (typeof COURSES)[number];

/** What is raced. Times are comparable only within one event. Distance is in the pool's unit. */
export interface SwimEvent {
  stroke: Stroke;
  distance: number;
  course: Course;
}

export interface Pool {
  name: string;
  length: number;
  unit: 'm' | 'yd';
  metresPerUnit: number;
  longestRace: number;
}

/** The course that a new race or meet starts with, by the Units setting. */
export const DEFAULT_COURSE: Record<Pool['unit'], Course> = { m: 'SCM', yd: 'SCY' };

export const POOLS: Record<Course, Pool> = {
  SCM: { name: '25 m pool', length: 25, unit: 'm', metresPerUnit: 1, longestRace: 1500 },
  LCM: { name: '50 m pool', length: 50, unit: 'm', metresPerUnit: 1, longestRace: 1500 },
  SCY: { name: '25 yd pool', length: 25, unit: 'yd', metresPerUnit: 0.9144, longestRace: 1650 },
};

export const STROKE_NAMES: Record<Stroke, { full: string; short: string }> = {
  FR: { full: 'Freestyle', short: 'Free' },
  BK: { full: 'Backstroke', short: 'Back' },
  BR: { full: 'Breaststroke', short: 'Breast' },
  FL: { full: 'Butterfly', short: 'Fly' },
  IM: { full: 'Individual Medley', short: 'IM' },
};

export function lengthCount({ distance, course }: SwimEvent): number {
  return distance / POOLS[course].length;
}

/** Why an event cannot be swum, or undefined when it can. */
export function eventProblem(event: SwimEvent): string | undefined {
  const { name, length, unit, longestRace } = POOLS[event.course];
  if (event.distance < length || event.distance > longestRace) {
    return `In a ${name} the distance must be from ${length} to ${longestRace} ${unit}.`;
  }
  if (!Number.isInteger(lengthCount(event))) {
    return `${event.distance} ${unit} is not a whole number of lengths in a ${name}.`;
  }
  if (event.stroke === 'IM' && lengthCount(event) % 4 !== 0) {
    return `A medley needs four equal legs: in a ${name}, a multiple of ${length * 4} ${unit}.`;
  }
  return undefined;
}

/** The event alone, from anything that has one. */
export function eventOf({ stroke, distance, course }: SwimEvent): SwimEvent {
  return { stroke, distance, course };
}

/** `FR-100-SCM` */
export function eventKey({ stroke, distance, course }: SwimEvent): string {
  return `${stroke}-${distance}-${course}`;
}

/** `100 Free` */
export function raceName({ stroke, distance }: Omit<SwimEvent, 'course'>): string {
  return `${distance} ${STROKE_NAMES[stroke].short}`;
}

/** `100 Free · SCM` */
export function eventName(event: SwimEvent): string {
  return `${raceName(event)} · ${event.course}`;
}

/** Programme order: by stroke, then distance, then course. */
export function compareEvents(a: SwimEvent, b: SwimEvent): number {
  return (
    STROKES.indexOf(a.stroke) - STROKES.indexOf(b.stroke) ||
    a.distance - b.distance ||
    COURSES.indexOf(a.course) - COURSES.indexOf(b.course)
  );
}
