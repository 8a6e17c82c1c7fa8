export const DAY_MIN = 1440;
const HALF_DAY_MIN = 720;
/** Nobody races from 1 to 6 at night, so a bare `2:05` is in the afternoon. */
const FIRST_MORNING_HOUR = 6;

export interface ClockReading {
  /** `14:05`; absent when the text cannot be read. */
  clock?: string;
  /** The other half of the day, when the text did not say which it meant. */
  otherwise?: string;
  problem?: string;
}

const SPELLING = /^(\d{1,2}?)(?:(?: ?[:.,h] ?| )?(\d{2}))? ?(?:([ap])\.? ?(?:m\.?)?)?$/;
const UNREADABLE = { problem: 'Write the time like 9:35, 14:05 or 2:05 pm.' };

export const minuteOfDay = (clock: string): number =>
  Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));

/** Wraps around midnight. */
const clockAt = (minute: number): string => new Date(minute * 60_000).toISOString().slice(11, 16);

/** `2:05 pm` */
export function twelveHour(clock: string): string {
  const hour = Number(clock.slice(0, 2));
  return `${hour % 12 || 12}${clock.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

/**
 * A time of day as people type it: 935, 9:35, 9.35, 14:05, 2:05 pm or 9. One that could be morning
 * or evening is taken as the one closer to `near`, or else as the likelier at a meet.
 */
export function readClock(typed: string, near?: string): ClockReading {
  const text = typed.normalize('NFKC').replace(/\s+/g, ' ').trim().toLowerCase();
  if (text === '') return { problem: 'Enter a time, like 9:35.' };
  const [, hourText, minuteText = '00', half] = SPELLING.exec(text) ?? [];
  if (hourText === undefined) return UNREADABLE;
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (hour > 23) return { problem: 'The hour must be from 0 to 23.' };
  if (minute > 59) return { problem: 'The minutes must be from 00 to 59.' };
  const asWritten = { clock: clockAt(hour * 60 + minute) };
  if (hour === 0 || hour > 12) {
    const contradicted = half === (hour === 0 ? 'p' : 'a');
    return contradicted ? { problem: `${asWritten.clock} is not ${half}m.` } : asWritten;
  }
  const morning = (hour % 12) * 60 + minute;
  const [am, pm] = [clockAt(morning), clockAt(morning + HALF_DAY_MIN)];
  if (half) return { clock: half === 'a' ? am : pm };
  if (hourText.startsWith('0')) return asWritten;
  const fromNear = near === undefined ? undefined : Math.abs(minuteOfDay(near) - morning);
  const isMorning =
    fromNear === undefined
      ? hour >= FIRST_MORNING_HOUR && hour < 12
      : Math.min(fromNear, DAY_MIN - fromNear) <= HALF_DAY_MIN / 2;
  return isMorning ? { clock: am, otherwise: pm } : { clock: pm, otherwise: am };
}
