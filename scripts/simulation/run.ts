import assert from 'node:assert/strict';
import { setImmediate as idle } from 'node:timers/promises';

import type { SignedIn, SwimmerListing } from '@swim/domain/api/replies';
import { SYNC_BATCH_LIMIT, type SyncReply } from '@swim/domain/api/sync';
import type { Kinded } from '@swim/domain/records/kinds';

import { isStranded } from '@/store/ledger/queue';
import { allEntries } from '@/store/ledger/shelves';
import { selectQueue } from '@/store/selectors/sync';

import type { Backend } from './backend';
import { Dice } from './dice';
import type { App, Phone } from './phone';
import { User } from './user';
import { Witness } from './witness';
import { type Tally, World } from './world';

const STEPS = 220;
const HOUR_MS = 3_600_000;
const CLOCK_ERRORS_MS = [0, 0, 4_000, -20_000, HOUR_MS, -HOUR_MS, -72 * HOUR_MS, 9000 * HOUR_MS];
/** Every so many seeds, a run holds more swims than one request or page does. */
const LARGE_RUN_EVERY = 10;

const byId = (records: Kinded[]): object =>
  Object.fromEntries(records.map(({ record }) => [record.id, record]));

async function serverRecords(backend: Backend, token: string): Promise<Kinded[]> {
  const sentAt = new Date(backend.clock.now).toISOString();
  const records: Kinded[] = [];
  for (let page: Partial<SyncReply> = { more: true }; page.more;) {
    page = (await backend.call<SyncReply>(token, 'POST', '/sync', { cursor: page.cursor, sentAt }))
      .data;
    records.push(...(page.changes as Kinded[]).filter(({ record }) => !record.deletedAt));
  }
  return records;
}

async function visibleTo(backend: Backend, token: string, all: Kinded[]): Promise<Kinded[]> {
  const { swimmers } = (await backend.call<SwimmerListing>(token, 'GET', '/swimmers')).data;
  const theirs = all.filter(({ record }) =>
    swimmers.some(({ id }) => id === ('swimmerId' in record ? record.swimmerId : record.id)),
  );
  const meetIds = theirs.map(({ record }) => 'meetId' in record && record.meetId);
  return [...theirs, ...all.filter(({ record }) => meetIds.includes(record.id))];
}

function checkHolds(app: App, expected: Kinded[]): void {
  const state = app.store.getState();
  const held = allEntries(state.ledger.shelves).filter(({ record }) => !record.deletedAt);
  assert.deepEqual(selectQueue(state).unsynced, [], `${app.phone.name} has changes left.`);
  assert.deepEqual(byId(held), byId(expected));
}

/**
 * Three phones of one owner, the first a browser with two tabs, and a viewer's phone. Throws unless
 * all converge with no swim lost, doubled, rolled back or falsely flagged.
 */
export async function simulate(backend: Backend, seed: number, tally: Tally): Promise<void> {
  const dice = new Dice(seed);
  const witness = new Witness();
  const user = new User(dice, witness);
  const world = new World(backend, dice, witness, tally);
  backend.clock.now = Date.UTC(2027, 0, 1);
  const owner = await backend.signIn(`owner${seed}@example.org`);
  await backend.call(owner.token, 'PUT', '/account/plan', { plan: 'yearly' });
  const clockError = (): number => dice.pick(CLOCK_ERRORS_MS) ?? 0;
  const phone = (name: string, signedIn: SignedIn): Phone => ({
    name,
    signedIn,
    disk: new Map(),
    clockErrorMs: clockError(),
  });
  const browser = { ...phone('browser', owner), locks: new Map() };
  const viewer = phone('viewer', await backend.signIn(`viewer${seed}@example.org`));
  for (const each of [browser, browser, phone('second', owner), phone('third', owner), viewer]) {
    await world.launch(each);
  }
  const owners = (): App[] => world.apps.filter((app) => app.phone !== viewer);
  const anyOwner = (): App => dice.pick(owners()) as App;
  const anyApp = (): App => dice.pick(world.apps) as App;

  const first = anyOwner();
  await user.addSwimmer(first);
  await user.addSwimmer(first);
  await user.addSwims(first, 2);
  await world.syncAll();
  for (let step = 0; step < STEPS; step++) {
    backend.clock.now += dice.below(dice.oneIn(10) ? 600_000 : 3_000);
    if (step === STEPS / 4 && seed % LARGE_RUN_EVERY === 0) {
      await user.addSwims(anyOwner(), SYNC_BATCH_LIMIT + 20);
    }
    await dice.weighted<() => unknown>([
      [24, () => user.act(anyOwner())],
      [60, () => world.stepSync(anyApp())],
      [4, () => world.deliverStray()],
      [3, () => world.toggleShare(browser, viewer)],
      [2, () => world.restart(anyApp())],
      [2, () => (anyApp().phone.clockErrorMs = clockError())],
    ])();
    await idle();
    world.checkFlags();
  }

  await world.syncAll();
  while (world.strays.length > 0) await world.deliverStray();
  await world.syncAll();
  await world.syncAll();
  for (const app of owners()) {
    const swimmerId = await user.addSwimmer(app);
    const state = app.store.getState();
    for (const entry of selectQueue(state).flagged) {
      if (entry.kind !== 'swim' || !isStranded(state.ledger.shelves, entry)) continue;
      world.count('swims left without a swimmer, and reassigned');
      await user.reassign(app, entry.record, swimmerId);
    }
  }
  await world.syncAll();
  await world.syncAll();
  world.checkFlags();

  const truth = await serverRecords(backend, owner.token);
  witness.checkOutcome(truth.flatMap(({ kind, record }) => (kind === 'swim' ? [record] : [])));
  // What counts is what each phone finds on its disk.
  for (const app of [...world.apps]) await world.restart(app);
  const shared = await visibleTo(backend, viewer.signedIn.token, truth);
  for (const app of world.apps) checkHolds(app, app.phone === viewer ? shared : truth);
}
