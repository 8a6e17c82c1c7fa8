import type { Stroke, SwimEvent } from '../events';
import { MEDLEY_ORDER } from '../strokes/legs';
import { nearestLapNorms, nearestMedleyShares, nearestTwoLapNorm } from './nearest';
import type { LapNorms, UsualRange } from './norms';
import { endsRatio, lapRatios, sum } from './ratios';

/** The shortest stretch between two walls. */
const STEP = 25;
/** The longest split interval that the norms describe. */
const LONGEST_INTERVAL = 50;

function scaledTo(total: number, weights: readonly number[]): number[] {
  const factor = total / sum(weights);
  return weights.map((weight) => weight * factor);
}

/** A median race in relative lap times: the dive, a steady drift, then the last lap. */
function medianLaps(stroke: Stroke, laps: number, every: number): number[] {
  if (laps === 1) return [1];
  if (laps === 2) return [1, nearestTwoLapNorm(stroke, every)[1]];
  const { firstToMiddle, lastToMiddle, nextToPrevious, middleLaps } = nearestLapNorms(
    stroke,
    laps,
    every,
  );
  const middleCount = laps - 2;
  const second = lastToMiddle[1] / nextToPrevious[1] ** middleLaps;
  const middle = Array.from({ length: middleCount }, (_, index) =>
    middleCount === 1 ? 1 : second + (2 * (1 - second) * index) / (middleCount - 1),
  );
  return [firstToMiddle[1], ...middle, lastToMiddle[1]];
}

/** Relative time of each 25. It rests on the norms for 50s where it can: they hold far more swims. */
function medianSteps(stroke: Stroke, distance: number): number[] {
  if (stroke === 'IM') {
    const shares = nearestMedleyShares(distance);
    const fromDive = medianSteps('FL', distance / 4);
    return MEDLEY_ORDER.flatMap((leg) =>
      scaledTo(shares[leg], leg === 'FL' ? fromDive : fromDive.map(() => 1)),
    );
  }
  if (distance % LONGEST_INTERVAL !== 0) return medianLaps(stroke, distance / STEP, STEP);
  return medianLaps(stroke, distance / LONGEST_INTERVAL, LONGEST_INTERVAL).flatMap((lap, index) =>
    scaledTo(lap, index === 0 ? medianLaps(stroke, 2, STEP) : [1, 1]),
  );
}

/** The share of the total time, 0 to 1, that the stretch between two walls usually takes. */
export function usualShare(event: SwimEvent, from: number, to: number): number {
  const steps = medianSteps(event.stroke, event.distance);
  return sum(steps.slice(from / STEP, to / STEP)) / sum(steps);
}

function usualLaps(event: SwimEvent, every: number): number[] {
  return Array.from({ length: event.distance / every }, (_, lap) =>
    usualShare(event, lap * every, (lap + 1) * every),
  );
}

/**
 * A dive is a smaller part of a 100 than of a 50, so for laps longer than any in the norms the
 * nearest row gives the width of the range, and this event's median race gives its centre.
 */
function centredOn(centre: number, [p10, median, p90]: UsualRange): UsualRange {
  return [(p10 * centre) / median, centre, (p90 * centre) / median];
}

/** The usual ratio of the second half of a race to the first. */
export function usualHalves(event: SwimEvent): UsualRange {
  const half = event.distance / 2;
  const range = nearestTwoLapNorm(event.stroke, half);
  return half > LONGEST_INTERVAL ? centredOn(endsRatio(usualLaps(event, half)), range) : range;
}

/** The usual ratios of a race split into three or more laps of `every`. */
export function usualRatios(event: SwimEvent, every: number): LapNorms {
  const norms = nearestLapNorms(event.stroke, event.distance / every, every);
  if (every <= LONGEST_INTERVAL) return norms;
  const centres = lapRatios(usualLaps(event, every));
  return {
    firstToMiddle: centredOn(centres.firstToMiddle, norms.firstToMiddle),
    lastToMiddle: centredOn(centres.lastToMiddle, norms.lastToMiddle),
    nextToPrevious: centredOn(centres.nextToPrevious, norms.nextToPrevious),
  };
}
