import { type Course, POOLS } from '../events';
import { formatTime } from './format';
import { totalProblem } from './limits';

export type TimeReading = { ms: number; problem?: undefined } | { ms?: undefined; problem: string };

const LONGEST_TEXT = 40;
const NOT_A_TIME: TimeReading = { problem: 'That is not a time. Type it like 34.90 or 1:05.32.' };

/** Results software writes the course after a time: `1:02.73Y`. A small `s` means seconds. */
const COURSE_MARK = /(?<=\d)\s*\(?([SL]CM|SCY|[sl]cm|scy|[YyLlS])\)?$/;
const MARKED_COURSES: Record<string, Course> = { Y: 'SCY', L: 'LCM', S: 'SCM' };

function courseProblem(mark: string, course: Course): string | undefined {
  const marked = MARKED_COURSES[mark] ?? (mark as Course);
  if (marked === course) return undefined;
  const unit = (of: Course): string => (POOLS[of].unit === 'yd' ? 'yards' : 'metres');
  return unit(marked) === unit(course)
    ? `${mark} means a ${POOLS[marked].name}, and the course is a ${POOLS[course].name}.`
    : `${mark} means ${unit(marked)}, and the course is ${unit(course)}.`;
}

/** Reduces every spelling to digits, `:` after minutes and `.` after seconds. */
function tidy(text: string): string {
  return text
    .toLowerCase()
    .replace(/\s*(["“”]|['‘’′]{2}|s(ec(ond)?s?)?\.?)\s*|\s*[.,·]\s*/g, '.')
    .replace(/\s*([:;'‘’′`]|m(in(ute)?s?)?)\s*/g, ':')
    .replace(/(?<=\d)\.$/, '');
}

function fromParts(hours: string, minutes: string, seconds: string, fraction = ''): TimeReading {
  if (minutes !== '' && Number(seconds) > 59) {
    return { problem: `The seconds are over 59 (${seconds}).` };
  }
  const whole = (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds);
  return { ms: whole * 1000 + Number(fraction.padEnd(2, '0').slice(0, 2)) * 10 };
}

function fromDigits(digits: string): TimeReading {
  if (digits.length <= 2) return fromParts('', '', digits);
  if (digits.length === 3) {
    const [a, b, c] = digits;
    return {
      problem: `${digits} is ambiguous: add a point or colon, as in ${a}${b}.${c} or ${a}:${b}${c}.`,
    };
  }
  return fromParts('', digits.slice(0, -4), digits.slice(-4, -2), digits.slice(-2));
}

function fromGroups(text: string): TimeReading {
  if (!/^:?\d+([:.\s]\d+){0,3}$/.test(text)) return NOT_A_TIME;
  const [a = '', b, c, d] = text.split(/[:.\s]/);
  if (b === undefined) return fromDigits(a);
  if (c === undefined) {
    if (text.includes(':')) return fromParts('', a, b);
    if (text.includes('.')) return fromParts('', '', a, b);
    return { problem: `${text} is ambiguous: add a point or colon.` };
  }
  return d === undefined ? fromParts('', a, b, c) : fromParts(a, b, c, d);
}

/** Reads a time as people type or paste it, to hundredths. Any length of time is allowed. */
export function readTime(typed: string, course: Course): TimeReading {
  if (typed.length > LONGEST_TEXT) return NOT_A_TIME;
  const text = typed
    .replace(/´/g, "'")
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (text === '') return { problem: 'Enter a time, like 34.90 or 1:05.32.' };
  if (/^(NT|NS|DQ|DSQ|DNS|DNF|SCR)$/i.test(text)) {
    return { problem: `${text.toUpperCase()} means there is no time. Enter the time swum.` };
  }
  const mark = COURSE_MARK.exec(text)?.[1]?.toUpperCase();
  const problem = mark && courseProblem(mark, course);
  return problem ? { problem } : fromGroups(tidy(text.replace(COURSE_MARK, '')));
}

/** Reads the time of a whole swim, which must be from 9 seconds to an hour. */
export function readFinalTime(typed: string, course: Course): TimeReading {
  const reading = readTime(typed, course);
  if (reading.ms === undefined) return reading;
  const problem = totalProblem(reading.ms);
  return problem ? { problem: `Read as ${formatTime(reading.ms)}. ${problem}` } : reading;
}
