import type { Tip } from '../api/replies';
import { bestOf, bestsByEvent } from '../bests';
import { eventKey, lengthCount, raceName } from '../events';
import { evenLaps } from '../pacing/ratios';
import { usualHalves } from '../pacing/usual';
import { trendOf } from '../progress/trends';
import { STROKE_GUIDES } from '../strokes/guides';
import { formatTime, truncateToHundredths } from '../time/format';
import { commonestFirst, latestOfMainEvent } from './recent';
import { adviceInProse, eventInProse, type Subject } from './wording';

/** A rule of thumb: the first half of a race against the best time for half the distance. */
const FIRST_HALF_EASING = { upTo200: 1.05, longer: 1.03 };
/** How far off that a best must be before it says something. */
const DOUBLING_MARGIN = 0.04;
/** The next step to aim for, as a part of the best. */
const NEXT_STEP = 0.01;

/** The most swum event that is getting faster, since good news opens best; else the most swum. */
export function trendTip({ name, isChild, swims, recent }: Subject): Tip | undefined {
  const trends = commonestFirst(recent, eventKey).flatMap(([swim]) => trendOf(swims, swim) ?? []);
  const trend = trends.find(({ direction }) => direction === 'faster') ?? trends[0];
  const best = trend && bestOf(swims, trend.event);
  if (!best) return undefined;
  const event = eventInProse(best);
  const [finding, encouragement] = {
    faster: [`${name} is getting faster in the ${event}.`, 'The practice is paying off.'],
    steady: [
      `${name} is consistent in the ${event}.`,
      'Level spells are a normal part of improving.',
    ],
    slower: [
      `${name} has not been quite as quick lately in the ${event}.`,
      isChild
        ? 'Times go up and down while children grow, so praise the effort and keep it fun.'
        : 'Every swimmer has such spells; good sleep and an easier few days before a meet often help.',
    ],
  }[trend.direction];
  return {
    text: `${finding} ${trend.line} The best stands at ${formatTime(best.totalMs)}. ${encouragement}`,
    basedOnSwimIds: [...new Set([...trend.swimIds, best.id])],
  };
}

/** Speed against stamina, from two bests of which one is twice the distance. Needs no splits. */
export function doublingTip({ name, isChild, swims, recent }: Subject): Tip | undefined {
  if (isChild) return undefined;
  const bests = bestsByEvent(swims);
  const recentBests = [...bests.values()].filter((best) => recent.includes(best));
  const pairs = recentBests.flatMap((long) => {
    const short = bestOf(recentBests, { ...long, distance: long.distance / 2 });
    if (!short) return [];
    const easing = FIRST_HALF_EASING[long.distance <= 200 ? 'upTo200' : 'longer'];
    const expectedMs = short.totalMs * easing * (1 + usualHalves(long)[1]);
    return [{ short, long, expectedMs, off: long.totalMs / expectedMs - 1 }];
  });
  const [pair] = pairs.sort((a, b) => Math.abs(b.off) - Math.abs(a.off));
  if (!pair || Math.abs(pair.off) < DOUBLING_MARGIN) return undefined;
  const { short, long, expectedMs, off } = pair;
  const conclusion =
    off > 0
      ? `${name} has the speed, so steady repeats that build stamina should bring the ${long.distance} down.`
      : `${name} has good stamina, so short sprints with plenty of rest should bring the ${short.distance} down.`;
  return {
    text: `A best of ${formatTime(short.totalMs)} in the ${eventInProse(short)} points to about ${formatTime(Math.round(expectedMs / 500) * 500)} for the ${raceName(long)}, and the best there is ${formatTime(long.totalMs)}. ${conclusion}`,
    basedOnSwimIds: [short.id, long.id],
  };
}

/** A small step in the main event, which any swim at all can give. */
export function nextStepTip({ name, isChild, swims, recent }: Subject): Tip | undefined {
  const main = latestOfMainEvent(recent);
  const best = main && bestOf(swims, main);
  if (!best) return undefined;
  const lengths = lengthCount(best);
  const eachMs = truncateToHundredths((best.totalMs * NEXT_STEP) / lengths) || 10;
  const step = isChild
    ? 'At this age good strokes matter more than the clock.'
    : `Finding ${formatTime(eachMs)}${lengths > 1 ? ' a length' : ''} would make it ${formatTime(best.totalMs - eachMs * lengths)}.`;
  const hasLaps = recent.some((swim) => evenLaps(swim).times.length > 1);
  return {
    text: [
      `The best for ${name} in the ${eventInProse(best)} is ${formatTime(best.totalMs)}.`,
      step,
      adviceInProse(STROKE_GUIDES[best.stroke].advice.technique, isChild),
      ...(hasLaps ? [] : ['Time a swim with a split at each wall to get tips on pacing too.']),
    ].join(' '),
    basedOnSwimIds: [best.id],
  };
}
