/**
 * Replays official results through the app's validation, bests and pacing scores, and exits
 * non-zero when a check fails. Usage: npx tsx scripts/replay-swims.ts PATH/real-swims.jsonl
 */
import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { bestsByEvent, bestsWhenSwum } from '@swim/domain/bests';
import { type Course, type Stroke, STROKES } from '@swim/domain/events';
import { analyse } from '@swim/domain/pacing/analysis';
import { PHASES } from '@swim/domain/pacing/scores';
import { type Swim, swimSchema } from '@swim/domain/records/swim';

const EXPECTED = { refused: 4, accepted: 4890 };

interface Result {
  swimmer: number;
  order: number;
  stroke: Stroke;
  distance: number;
  course: Course;
  totalMs: number;
  disqualified: boolean;
  splits: [distance: number, cumulativeMs: number][];
}

function check(passed: boolean, what: string): void {
  console.log(`${passed ? 'ok  ' : 'FAIL'} ${what}`);
  if (!passed) process.exitCode = 1;
}

function idOf({ swimmer, order }: Result): string {
  return `swim-${swimmer}-${order}`;
}

function splitsToFinish({ splits, distance, totalMs }: Result): Result['splits'] {
  const last = splits.at(-1);
  return last && last[0] < distance ? [...splits, [distance, totalMs]] : splits;
}

function splitsIncrease(result: Result): boolean {
  return splitsToFinish(result).every(([, ms], index, all) => ms > (all[index - 1]?.[1] ?? 0));
}

function toSwim(result: Result): Swim | undefined {
  // The results have no dates, so a swimmer's swims are put a day apart.
  const swamAt = new Date(Date.UTC(2020, 0, result.order)).toISOString();
  return swimSchema.safeParse({
    ...result,
    id: idOf(result),
    swimmerId: `swimmer-${result.swimmer}`,
    source: 'manual',
    context: 'meet',
    swamAt,
    updatedAt: swamAt,
    splits: splitsToFinish(result).map(([distance, cumulativeMs]) => ({ distance, cumulativeMs })),
  }).data;
}

/** The independent calculation shares no code with the app: a best is a swim that none beats. */
function checkBests(results: Result[], swims: Swim[]): void {
  const legal = results.filter((result) => !result.disqualified);
  const rivalsOf = (a: Result): Result[] =>
    legal.filter(
      (b) =>
        b.swimmer === a.swimmer &&
        b.stroke === a.stroke &&
        b.distance === a.distance &&
        b.course === a.course,
    );
  const whenSwum = legal.filter(
    (a) => !rivalsOf(a).some((b) => b.order < a.order && b.totalMs <= a.totalMs),
  );
  const standing = whenSwum.filter((a) => !rivalsOf(a).some((b) => b.totalMs < a.totalMs));

  const bySwimmer = [...new Set(swims.map((swim) => swim.swimmerId))].map((id) =>
    swims.filter((swim) => swim.swimmerId === id),
  );
  const bests = bySwimmer.flatMap((own) => [...bestsByEvent(own).values()].map(({ id }) => id));
  const bestsThen = bySwimmer.flatMap((own) => [...bestsWhenSwum(own)]);
  const matches = (ids: string[], expected: Result[]): boolean =>
    isDeepStrictEqual(new Set(ids), new Set(expected.map(idOf)));
  check(matches(bests, standing), `${bests.length} PBs match an independent calculation`);
  check(matches(bestsThen, whenSwum), `${bestsThen.length} PBs on the day match it too`);
}

function checkSpread(name: string, scores: number[]): void {
  scores.sort((a, b) => a - b);
  const at = (part: number): number => scores[Math.round((scores.length - 1) * part)] ?? NaN;
  const [p10, median, p90] = [at(0.1), at(0.5), at(0.9)];
  const atEnds =
    (100 * scores.filter((score) => score === 0 || score === 100).length) / scores.length;
  check(
    median >= 35 && median <= 65 && p10 <= 40 && p90 >= 60 && atEnds < 5,
    `${name.padEnd(9)} n ${scores.length}, p10 ${p10}, median ${median}, p90 ${p90}, ${atEnds.toFixed(1)}% at 0 or 100`,
  );
}

function checkScores(swims: Swim[]): void {
  const scored = swims.flatMap((swim) =>
    PHASES.flatMap((phase) => {
      const found = analyse(swim)?.[phase];
      return found ? [{ ...found, phase, stroke: swim.stroke }] : [];
    }),
  );
  check(
    scored.every(({ score }) => Number.isFinite(score)),
    `none of ${scored.length} scores is NaN`,
  );
  for (const stroke of STROKES) {
    for (const phase of PHASES) {
      // Neutral scores would pull every median to 50.
      const own = scored.filter(
        (one) => one.compared && one.stroke === stroke && one.phase === phase,
      );
      checkSpread(
        `${stroke} ${phase}`,
        own.map(({ score }) => score),
      );
    }
  }
}

const [path] = process.argv.slice(2);
if (!path) {
  console.error('Usage: npx tsx scripts/replay-swims.ts PATH/real-swims.jsonl');
  process.exit(2);
}
const results = readFileSync(path, 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line) as Result);
const swims = results.flatMap((result) => toSwim(result) ?? []);
const refused = results.filter((result) => !toSwim(result));

check(
  refused.length === EXPECTED.refused &&
    isDeepStrictEqual(
      refused,
      results.filter((result) => !splitsIncrease(result)),
    ),
  `${refused.length} refused; expected the ${EXPECTED.refused} whose splits do not increase`,
);
check(
  swims.length === EXPECTED.accepted,
  `${swims.length} accepted; expected ${EXPECTED.accepted}`,
);
checkBests(results.filter(splitsIncrease), swims);
checkScores(swims);
