import { bestOf, type Ranked } from '../bests';
import { eventOf, type SwimEvent } from '../events';
import type { TrainingSession } from '../records/trainingPlan';
import { type AgeBand, ageBandOf, type Coached } from './ages';
import { latestOfMainEvent, recentSwims } from './recent';
import {
  fourStrokeSession,
  type MainSets,
  racePaceSession,
  speedSession,
  staminaSession,
  techniqueSession,
  weakSpotSession,
} from './sessions';
import { easySwim, type Fit } from './sets';
import { weakSpotsOf } from './weakSpots';

interface WeekRequest {
  swimmer: Coached;
  /** This swimmer's swims, without the deleted ones. */
  swims: readonly Ranked[];
  /** Epoch milliseconds. */
  now: number;
}

const FIRST_EVENT: SwimEvent = { stroke: 'FR', distance: 100, course: 'SCM' };
/** With easy swimming, drills and rests, training takes about twice as long as racing. */
const TRAINING_SLOWDOWN = 2;
const LEAST_VOLUME = 300;

/** The age's distance: less for a sprinter, for an unknown swimmer, or if it would take too long. */
function volumeFor(band: AgeBand, best: Ranked | undefined): number {
  if (!best) return Math.max(LEAST_VOLUME, band.volume / 2);
  const byEvent = band.volume * (best.distance <= 100 ? 0.85 : 1);
  const byPace = (band.minutes * 60_000 * best.distance) / (best.totalMs * TRAINING_SLOWDOWN);
  return Math.max(LEAST_VOLUME, Math.min(byEvent, byPace));
}

/** In order of need, so that a short week keeps what matters most. */
function mainSetsFor(fit: Fit, aimed: MainSets): MainSets[] {
  if (fit.band.isChild) return [aimed, fourStrokeSession(fit), speedSession(fit)];
  const [needed, extra] =
    fit.event.distance <= 50 ? [speedSession, staminaSession] : [staminaSession, speedSession];
  return [aimed, needed(fit), racePaceSession(fit), fourStrokeSession(fit), extra(fit)];
}

/** The week's swims, `day` 0 being Monday. A day with no session is a rest day. */
export function writeWeek({ swimmer, swims, now }: WeekRequest): TrainingSession[] {
  const band = ageBandOf(swimmer, now);
  const recent = recentSwims(swims);
  const event = eventOf(latestOfMainEvent(recent) ?? FIRST_EVENT);
  const best = bestOf(swims, event);
  const fit = { band, event, bestMs: best?.totalMs, volume: volumeFor(band, best) };
  const [spot] = weakSpotsOf(recent);
  const aimed = spot ? weakSpotSession(fit, spot) : techniqueSession(fit);
  return mainSetsFor(fit, aimed).flatMap(({ focus, sets }, index) => {
    const day = band.days[index];
    if (day === undefined) return [];
    const whole = [easySwim(fit, 0.2, 'Warm-up'), ...sets, easySwim(fit, 0.1, 'Cool-down')];
    return [{ day, focus, sets: whole, done: false }];
  });
}
