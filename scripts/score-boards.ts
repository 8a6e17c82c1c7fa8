/** Scores recognition on a folder of pictures: see docs/scoreboard.md. */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { BoardRow } from '@swim/domain/api/replies';

import { createRecogniser } from '../server/src/scoreboard/recognition';

type Verdict = 'right' | 'wrong' | 'blank' | 'missing' | 'extra';

/** Pairs rows by lane, in order, so that a sheet of several heats can be scored too. */
function judge(truth: BoardRow[], read: BoardRow[]): Verdict[] {
  const unpaired = [...read];
  const verdicts = truth.map(({ lane, timeMs }): Verdict => {
    const index = unpaired.findIndex((row) => row.lane === lane);
    const [row] = index < 0 ? [] : unpaired.splice(index, 1);
    if (!row) return 'missing';
    if (row.timeMs === timeMs) return 'right';
    return row.timeMs === null ? 'blank' : 'wrong';
  });
  return [...verdicts, ...unpaired.map((row) => (row.timeMs === null ? 'extra' : 'wrong'))];
}

function tally(verdicts: Verdict[], show: (count: number) => string): string {
  return ['right', 'wrong', 'blank', 'missing', 'extra']
    .map((kind) => `${show(verdicts.filter((verdict) => verdict === kind).length)} ${kind}`)
    .join(', ');
}

const folder = process.argv[2];
if (!folder) {
  console.error('Usage: npx tsx scripts/score-boards.ts FOLDER (with pictures and truth.json)');
  process.exit(2);
}
const pictures: { file: string; rows: BoardRow[] }[] = JSON.parse(
  await readFile(join(folder, 'truth.json'), 'utf8'),
);

const letters = (name: string): string => name.toUpperCase().replace(/\P{L}/gu, '');
const recogniser = createRecogniser();
const all: Verdict[] = [];
let namesRight = 0;
let seconds = 0;
try {
  for (const { file, rows } of pictures) {
    const image = await readFile(join(folder, file));
    const start = performance.now();
    const read = await recogniser.read(image);
    const taken = (performance.now() - start) / 1000;
    const verdicts = judge(rows, read);
    console.log(`${file}: ${tally(verdicts, String)}, ${taken.toFixed(1)} s`);
    all.push(...verdicts);
    seconds += taken;
    namesRight += rows.filter(({ lane, name }) =>
      read.some((row) => row.lane === lane && letters(row.name) === letters(name)),
    ).length;
  }
} finally {
  await recogniser.close();
}

const total = pictures.flatMap(({ rows }) => rows).length;
const percent = (count: number): string => `${((100 * count) / total).toFixed(1)}%`;
console.log(`\n${total} rows: ${tally(all, percent)}; ${percent(namesRight)} of names right`);
console.log(`${(seconds / pictures.length).toFixed(1)} s a picture, with the worker's start`);
