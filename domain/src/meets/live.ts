import { type Call, nextRace, type Stage, stageOf } from './programme';
import { MINUTE_MS } from './wallClock';

interface Live {
  call: Call;
  /** The next call, when `call` is a race whose swimmer is called already. */
  following?: Call;
}

/** What to look at now: a swimmer who must go, else one about to race, else the next call. */
export function liveCall(programme: readonly Call[], now: number): Live | undefined {
  const at = (stage: Stage): Call[] => programme.filter((call) => stageOf(call, now) === stage);
  const [going] = at('go');
  if (going) return { call: going };
  const [waiting] = at('waiting');
  const racing = nextRace(at('called'), now);
  return racing ? { call: racing, following: waiting } : waiting && { call: waiting };
}

/** `18 min`, `2 h 05` or `3 days`. A part of a minute counts as one, so it never reads 0 early. */
export function countdownTo(instant: string, now: number): string {
  const minutes = Math.ceil((Date.parse(instant) - now) / MINUTE_MS);
  if (minutes <= 0) return 'Now';
  if (minutes < 60) return `${minutes} min`;
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return `${Math.floor(hours / 24)} days`;
  return `${hours} h ${String(minutes % 60).padStart(2, '0')}`;
}
