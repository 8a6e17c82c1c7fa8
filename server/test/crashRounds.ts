import { setTimeout } from 'node:timers/promises';

import type { Client } from './client';
import { type Change, swim, swimmer } from './records';
import { spawnServer } from './serverProcess';

const BATCH = 10;

/** Pushes until the connection breaks. Any answer but `applied` is a failure. */
async function writeUntilCut(
  phone: Client,
  mia: Change<'swimmer'>,
  acknowledged: string[],
  onFirst: () => void,
): Promise<void> {
  for (;;) {
    const batch = Array.from({ length: BATCH }, () => swim(mia));
    const reply = await phone.send(batch).catch(() => undefined);
    if (!reply) return;
    if (!reply.body.results?.every(({ status }) => status === 'applied'))
      throw new Error(JSON.stringify(reply.body));
    phone.cursor = reply.body.cursor;
    acknowledged.push(...reply.body.results.map(({ id }) => id));
    onFirst();
  }
}

/** Kills the server under writes `rounds` times, and checks after each restart what it kept. */
export async function crashRounds(
  env: object,
  rounds: number,
): Promise<Record<'rounds' | 'acknowledged' | 'lost' | 'tornBatches', number>> {
  let server = await spawnServer(env);
  try {
    const account = await server.signIn();
    const mia = swimmer();
    await account.push(mia);
    const acknowledged: string[] = [];
    let [lost, tornBatches] = [0, 0];
    for (let round = 0; round < rounds; round++) {
      let writers: Promise<unknown> | undefined;
      await new Promise<void>((onFirst, onFailure) => {
        const phones = [1, 2, 3].map(() => account.anotherPhone(server.url));
        writers = Promise.all(
          phones.map((phone) => writeUntilCut(phone, mia, acknowledged, onFirst)),
        );
        writers.then(() => onFirst(), onFailure);
      });
      await setTimeout(200 + ((round * 137) % 600));
      await server.stop('SIGKILL');
      await writers;

      server = await spawnServer(env);
      const kept = new Set(await account.anotherPhone(server.url).heldIds());
      lost = Math.max(lost, acknowledged.filter((id) => !kept.has(id)).length);
      if ((kept.size - 1) % BATCH !== 0) tornBatches++;
    }
    return { rounds, acknowledged: acknowledged.length, lost, tornBatches };
  } finally {
    await server.stop();
  }
}
