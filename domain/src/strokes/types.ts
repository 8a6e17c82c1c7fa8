import type { Course, Pool, Stroke, SwimEvent } from '../events';
import type { Performance, Split } from '../records/swim';

export type PaceUnit = Pool['unit'];

/** The part of a race that is swum in one stroke. */
export interface Leg {
  stroke: Stroke;
  from: number;
  to: number;
}

export interface RaceSoFar {
  event: SwimEvent;
  /** The distance of the last tap; 0 after the start. */
  reached: number;
  /** The distance of the next tap. */
  nextWall: number;
  splits: readonly Split[];
  best?: Performance;
}

export interface Cue {
  /** The stroke now swum; `IM` when more than one leg lies between the two taps. */
  stroke: Stroke;
  /** Completes "Tap anywhere as …". */
  touch: string;
  note?: string;
  projectedMs?: number;
}

export interface ReadOutCell {
  text: string;
  tone?: 'faster' | 'slower';
}

export interface ReadOutTable {
  /** At most four. The first stands over the rows' labels, the rest over their cells. */
  headings: string[];
  rows: { label: string; cells: ReadOutCell[] }[];
}

export interface ReadOutFact {
  label: string;
  value: string;
  note?: string;
}

/** Ready to show. It holds only what the splits give, and nothing for an unfinished swim. */
export interface ReadOut {
  tables: ReadOutTable[];
  facts: ReadOutFact[];
}

/** Something to think about while swimming, and a practice of one length that trains it. */
export interface Advice {
  cue: string;
  drill: string;
}

export interface StrokeGuide {
  distances(course: Course): number[];
  startCue: string;
  legs(event: SwimEvent): Leg[];
  cue(race: RaceSoFar): Cue;
  /** `paceUnit` changes only how pace per 100 is shown. */
  readOut(swim: Performance, best: Performance | undefined, paceUnit: PaceUnit): ReadOut;
  advice: Record<'start' | 'turn' | 'finish' | 'technique', Advice>;
}

/** A stroke that is swum on its own and as a leg of the medley. */
export interface SingleStrokeGuide extends StrokeGuide {
  touches: { turn: string; finish: string };
}
