import { is, Table } from 'drizzle-orm';
import { afterEach, beforeEach, expect, it } from 'vitest';

import * as schema from '../src/db/schema';
import { idsOf, swim, swimmer } from './records';
import { freshStorage } from './storage';
import { TestServer } from './testServer';

/** Users first, since the others point at them. */
const TABLES = [
  ...new Set([schema.users, ...Object.values(schema).filter((each) => is(each, Table))]),
];
const server = new TestServer();
let storage, owner, viewer, mia;

async function restart(...phones) {
  await server.running.close();
  await server.start(storage.env);
  for (const phone of [owner, viewer, ...phones]) phone.url = server.url;
}

/** Copies every table, and returns the way to put them back. */
async function backUp() {
  const copies = await Promise.all(TABLES.map((table) => server.db.select().from(table)));
  return async () => {
    for (const [place, table] of TABLES.entries()) {
      await server.db.delete(table);
      if (copies[place].length > 0) await server.db.insert(table).values(copies[place]);
    }
  };
}

beforeEach(async () => {
  storage = await freshStorage();
  await server.start(storage.env);
  [owner, viewer, mia] = [await server.signInPro(), await server.signIn(), swimmer()];
  await owner.push(mia);
  await owner.share(mia, viewer);
  await viewer.pull();
});

afterEach(async () => {
  await server.running.close();
  await storage.remove();
});

it('takes no restart for a restore', async () => {
  const other = owner.anotherPhone();
  const swims = [swim(mia), swim(mia)];
  for (const each of swims) {
    await restart(other);
    await other.push(each);
  }
  expect(idsOf(...(await owner.pull()))).toEqual(idsOf(...swims));
  expect(idsOf(...(await viewer.pull()))).toEqual(idsOf(...swims));
});

it('notices a restore, also once new changes have passed the old cursors', async () => {
  const dormant = owner.anotherPhone();
  await dormant.pull();
  const restore = await backUp();
  await owner.push(swim(mia));
  await viewer.pull();
  await restore();
  await restart(dormant);

  const refusal = { status: 409, body: { error: { code: 'restored' } } };
  expect(await owner.send([swim(mia)])).toMatchObject(refusal);
  const later = [swim(mia), swim(mia), swim(mia)];
  await dormant.push(...later);
  expect(await owner.send([])).toMatchObject(refusal);
  expect(idsOf(...(await viewer.pull()))).toEqual(idsOf(mia, ...later));
  expect(await owner.anotherPhone().heldIds()).toEqual(idsOf(mia, ...later));
});
