import type { Ranked } from '../bests';
import { commonestFirst } from '../coaching/recent';
import { compareEvents, eventKey, eventOf, type SwimEvent } from '../events';
import { mean } from '../pacing/ratios';
import type { Swim } from '../records/swim';
import { formatTime } from '../time/format';
import { historyOf } from './history';

export type Trended = Ranked & Pick<Swim, 'context'>;

interface Trend {
  event: SwimEvent;
  direction: 'faster' | 'steady' | 'slower';
  /** The mean of the later swims less the mean of the earlier ones; negative is faster. */
  changeMs: number;
  /** The change in words. */
  line: string;
  /** Oldest first. */
  swimIds: string[];
}

const TREND_SWIMS = 6;
/** A change within this part of the time is day-to-day noise. */
const STEADY_WITHIN = 0.005;

/** Training is slower than racing, so a trend keeps to one of the two when it can. */
function likeForLike(history: Trended[]): Trended[] {
  const latest = history.at(-1)?.context;
  const same = history.filter(({ context }) => context === latest);
  const others = history.filter(({ context }) => context !== latest);
  return [same, others].find((group) => group.length > 1) ?? history;
}

function describeChange(changeMs: number, later: number, earlier: number, swim: string): string {
  const subject = later > 1 ? `The last ${later} ${swim}s averaged` : `The last ${swim} was`;
  const size = `${formatTime(Math.abs(changeMs))} ${changeMs < 0 ? 'quicker' : 'slower'} than`;
  const before = earlier > 1 ? `the ${earlier} before` : 'the one before';
  return `${subject} ${changeMs === 0 ? 'the same as' : size} ${before}.`;
}

/** The later half of an event's last six swims against the earlier half. Needs two swims. */
export function trendOf(swims: readonly Trended[], event: SwimEvent): Trend | undefined {
  const history = historyOf(swims, event);
  const alike = likeForLike(history);
  const swim = alike.length < history.length ? `${alike[0]?.context} swim` : 'swim';
  const recent = alike.slice(-TREND_SWIMS);
  if (recent.length < 2) return undefined;
  const times = recent.map(({ totalMs }) => totalMs);
  const earlier = Math.ceil(times.length / 2);
  const earlierMs = mean(times.slice(0, earlier));
  const changeMs =
    Math.round(mean(times.slice(earlier)) / 10) * 10 - Math.round(earlierMs / 10) * 10;
  const moved = changeMs < 0 ? 'faster' : 'slower';
  return {
    event: eventOf(event),
    direction: Math.abs(changeMs) <= earlierMs * STEADY_WITHIN ? 'steady' : moved,
    changeMs,
    line: describeChange(changeMs, times.length - earlier, earlier, swim),
    swimIds: recent.map(({ id }) => id),
  };
}

/** The trend of every event that has one, in programme order. */
export function trendsOf(swims: readonly Trended[]): Trend[] {
  return commonestFirst(swims, eventKey)
    .flatMap((ofEvent) => trendOf(ofEvent, ofEvent[0]) ?? [])
    .sort((a, b) => compareEvents(a.event, b.event));
}
