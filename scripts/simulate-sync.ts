/** npx tsx scripts/simulate-sync.ts [runs] [first seed]. See docs/sync.md. */
import { fileURLToPath } from 'node:url';

import { openBackend } from './simulation/backend';
import { simulate } from './simulation/run';
import type { Tally } from './simulation/world';

const [runs = 1000, firstSeed = 1] = process.argv.slice(2).map(Number);
if (!Number.isInteger(runs) || runs < 1 || !Number.isInteger(firstSeed)) {
  console.error('Usage: simulate-sync.ts [runs] [first seed], both whole numbers.');
  process.exit(2);
}

const backend = await openBackend(fileURLToPath(new URL('..', import.meta.url)));
const started = performance.now();
const tally: Tally = {};
let failed = 0;
for (let seed = firstSeed; seed < firstSeed + runs; seed++) {
  await simulate(backend, seed, tally).catch((error: Error) => {
    failed += 1;
    console.error(`Seed ${seed}: ${error.message}`);
  });
}
await backend.close();

for (const what of Object.keys(tally).sort()) console.log(`${what}: ${tally[what]}`);
const seconds = Math.round((performance.now() - started) / 1000);
console.log(`${runs - failed} of ${runs} runs passed in ${seconds} s`);
process.exitCode = failed > 0 ? 1 : 0;
