/** Made-up swimmers and swims that look like a real season, for the demo and the benchmarks. */
import { POOLS, type Stroke, type SwimEvent } from '@swim/domain/events';
import { usualShare } from '@swim/domain/pacing/usual';
import type { Kinded } from '@swim/domain/records/kinds';
import type { Split } from '@swim/domain/records/swim';
import { wallsEvery } from '@swim/domain/stopwatch/setup';
import { truncateToHundredths } from '@swim/domain/time/format';

import { Dice } from '../simulation/dice';

export interface SeasonSize {
  swimmers: number;
  /** In all, dealt out evenly. */
  swims: number;
  /** How far back the first swim lies. */
  days: number;
  seed: number;
}

const DAY_MS = 86_400_000;
const NAMES = ['Mia', 'Leo', 'Ada', 'Noah', 'Isla', 'Omar', 'Zoe', 'Finn'];
const SECONDS_PER_100: Record<Stroke, number> = { FR: 70, BK: 80, BR: 90, FL: 79, IM: 81 };
const EVENTS: SwimEvent[] = (
  [
    ['FR', 100],
    ['IM', 200],
    ['FL', 50],
    ['BK', 100],
    ['BR', 100],
    ['FR', 400],
  ] as const
).map(([stroke, distance]) => ({ stroke, distance, course: 'SCM' }));

function splitsFor(event: SwimEvent, aboutMs: number, step: number, dice: Dice): Split[] {
  let elapsed = 0;
  return wallsEvery(step, event.distance).map((distance) => {
    elapsed +=
      aboutMs * usualShare(event, distance - step, distance) * (0.98 + dice.below(40) / 1000);
    return { distance, cumulativeMs: truncateToHundredths(elapsed) };
  });
}

/** Swimmers, then their swims, oldest first and getting about 6% faster. */
export function generateSeason({ swimmers, swims, days, seed }: SeasonSize, now: number): Kinded[] {
  const dice = new Dice(seed);
  const updatedAt = new Date(now).toISOString();
  const squad = Array.from({ length: swimmers }, (_, index): Kinded<'swimmer'> => {
    const round = Math.floor(index / NAMES.length);
    const name = `${NAMES[index % NAMES.length]}${round > 0 ? ` ${round + 1}` : ''}`;
    const birthYear = new Date(now).getFullYear() - 14 + (index % 3) * 2;
    const record = { id: dice.id(), updatedAt, name, birthYear, club: 'Riverside SC' };
    return { kind: 'swimmer', record: { ...record, category: 'open' } };
  });
  const history = Array.from({ length: swims }, (_, index): Kinded<'swim'> => {
    const event = EVENTS[Math.floor(index / swimmers) % EVENTS.length] as SwimEvent;
    const progress = index / swims;
    const level = (1 + ((index % swimmers) % 3) * 0.09) * (1.06 - 0.06 * progress);
    const form = 0.988 + dice.below(24) / 1000;
    const aboutMs =
      SECONDS_PER_100[event.stroke] * 1000 * (event.distance / 100) ** 1.09 * level * form;
    const atMeet = !dice.oneIn(3);
    const splits = splitsFor(
      event,
      aboutMs,
      atMeet && event.distance > 50 ? 50 : POOLS.SCM.length,
      dice,
    );
    return {
      kind: 'swim',
      record: {
        ...event,
        id: dice.id(),
        updatedAt,
        swimmerId: squad[index % swimmers]?.record.id ?? '',
        totalMs: splits.at(-1)?.cumulativeMs ?? 0,
        splits,
        source: atMeet ? 'manual' : 'stopwatch',
        context: atMeet ? 'meet' : 'training',
        swamAt: new Date(now - (1 - progress) * days * DAY_MS).toISOString(),
      },
    };
  });
  return [...squad, ...history];
}

/** A meet that is on now, with a call every 35 minutes. */
export function generateMeet(season: Kinded[], now: number): Kinded[] {
  const dice = new Dice(now);
  const instant = (minutes: number): string =>
    new Date(now - (now % 300_000) + minutes * 60_000).toISOString();
  const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const day = (minutes: number): string => new Date(instant(minutes)).toLocaleDateString('sv');
  const squad = season.filter(({ kind }) => kind === 'swimmer');
  const [meetId, updatedAt] = [dice.id(), instant(0)];
  const meet = { name: 'Club Open', venue: 'Riverside Pool', course: 'SCM', timeZone } as const;
  const dates = { startDate: day(0), endDate: day(300), reminderLeadMin: 15 };
  return [
    { kind: 'meet', record: { id: meetId, updatedAt, ...meet, ...dates } },
    ...EVENTS.map(({ stroke, distance }, index): Kinded<'event'> => ({
      kind: 'event',
      record: {
        id: dice.id(),
        updatedAt,
        meetId,
        swimmerId: squad[index % squad.length]?.record.id ?? '',
        stroke,
        distance,
        heat: 1 + dice.below(5),
        lane: 1 + dice.below(8),
        callingRoomAt: instant(25 + index * 35),
        startAt: instant(40 + index * 35),
      },
    })),
  ];
}
