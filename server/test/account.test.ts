import { getTableName, is, Table } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import * as schema from '../src/db/schema';
import { blankPhoto, upload } from './photo';
import { event, idsOf, meet, swim, swimmer } from './records';
import { serverForTests } from './testServer';

const server = serverForTests();
const DAY_MS = 86_400_000;
const buy = (client, plan) => client.call('PUT', '/account/plan', { plan });
const daysLeft = ({ planExpiresAt }) =>
  Math.round((Date.parse(planExpiresAt) - Date.now()) / DAY_MS);

describe('plans', () => {
  it('give one trial of seven days, which then reverts to Free', async () => {
    const client = await server.signIn();
    const [first, second] = (await Promise.all([buy(client, 'trial'), buy(client, 'trial')])).sort(
      (a, b) => a.status - b.status,
    );
    expect([first.body.plan, daysLeft(first.body)]).toEqual(['trial', 7]);
    expect(second.body.error.code).toBe('trial_used');

    server.aheadMs = 7 * DAY_MS;
    expect((await client.call('GET', '/account')).body).toEqual({
      ...client.user,
      trialUsed: true,
    });
    expect((await buy(client, 'trial')).status).toBe(409);
  });

  it('never take bought time away', async () => {
    const client = await server.signIn();
    expect(daysLeft((await buy(client, 'monthly')).body)).toBeLessThanOrEqual(31);
    expect(daysLeft((await buy(client, 'yearly')).body)).toBeGreaterThanOrEqual(365);
    expect(daysLeft((await buy(client, 'monthly')).body)).toBeGreaterThanOrEqual(365);
    expect((await buy(client, 'trial')).body.error.code).toBe('already_pro');
    expect((await buy(client, 'gold')).body.error.message).toMatch(/trial, monthly, yearly/);
  });
});

it("deleting an account leaves no trace of it in any table, and keeps other people's data", async () => {
  const [leaver, friend] = [await server.signInPro(), await server.signInPro()];
  const tablet = await server.signIn(leaver.user.email);
  const [mia, gala, leo] = [swimmer(), meet(), swimmer()];
  await leaver.push(mia, gala, event(gala, mia), swim(mia));
  await friend.push(leo);
  await leaver.share(mia, friend);
  await friend.share(leo, leaver);
  await upload(leaver, await blankPhoto());
  await leaver.call('POST', '/auth/otp/request', { email: leaver.user.email });

  async function tablesWithTraces() {
    const traces = new RegExp([leaver.user.id, leaver.user.email, mia.record.id].join('|'));
    const names = [];
    for (const table of Object.values(schema).filter((value) => is(value, Table))) {
      if (traces.test(JSON.stringify(await server.db.select().from(table))))
        names.push(getTableName(table));
    }
    return names;
  }
  expect(await tablesWithTraces()).toHaveLength(7);
  expect((await leaver.call('DELETE', '/account')).status).toBe(200);
  expect(await tablesWithTraces()).toEqual([]);

  expect((await tablet.send([])).status).toBe(401);
  expect(await friend.heldIds()).toEqual(idsOf(leo));
  expect(await (await server.signIn(leaver.user.email)).heldIds()).toEqual([]);
});

it('lets two accounts that follow each other be deleted at once', async () => {
  for (let round = 0; round < 15; round++) {
    const pair = [await server.signInPro(), await server.signInPro()];
    for (const [place, owner] of pair.entries()) {
      const child = swimmer();
      await owner.push(child);
      await owner.share(child, pair[1 - place]);
    }
    const replies = await Promise.all(pair.map((each) => each.call('DELETE', '/account')));
    expect(replies.map(({ status }) => status)).toEqual([200, 200]);
  }
});
