import { beforeEach, describe, expect, it } from 'vitest';

import { edit, event, goal, idsOf, meet, plan, remove, swim, swimmer } from './records';
import { serverForTests } from './testServer';

const server = serverForTests();
let owner, viewer, mia, leo;

beforeEach(async () => {
  [owner, viewer] = [await server.signInPro(), await server.signIn()];
  [mia, leo] = [swimmer(), swimmer({ name: 'Leo' })];
  await owner.push(mia, leo);
});

const invite = (viewerEmail = viewer.user.email) =>
  owner.call('POST', '/shares', { swimmerId: mia.record.id, viewerEmail });
const listed = async (client, path) => (await client.call('GET', `/${path}`)).body[path];

describe('invitations', () => {
  it('acceptance 12: the swimmer appears, read-only, once the recipient accepts', async () => {
    const { body: share } = await invite(` ${viewer.user.email.toUpperCase()} `);
    expect(share).toMatchObject({
      status: 'pending',
      swimmerName: 'Mia',
      ownerEmail: owner.user.email,
    });
    expect(await listed(viewer, 'shares')).toEqual([share]);
    expect(await viewer.heldIds()).toEqual([]);

    await viewer.call('POST', `/shares/${share.id}/accept`);
    expect(await listed(viewer, 'swimmers')).toMatchObject([{ name: 'Mia', shared: true }]);
    expect(await listed(owner, 'swimmers')).toMatchObject([{ shared: false }, { shared: false }]);
    expect(await viewer.heldIds()).toEqual(idsOf(mia));
    expect(viewer.sharedSwimmerIds).toEqual(idsOf(mia));
  });

  it("acceptance 8: a viewer's write is rejected", async () => {
    await owner.share(mia, viewer);
    expect((await viewer.send([swim(mia)])).status).toBe(403);
  });

  it('are made once, and not to oneself', async () => {
    expect((await invite()).body).toEqual((await invite()).body);
    expect((await invite(owner.user.email)).body.error.code).toBe('own_address');
  });

  it("need the owner's Pro at that moment only", async () => {
    const { body: share } = await invite();
    server.aheadMs = 400 * 86_400_000;
    expect((await invite('new@example.org')).body.error.code).toBe('pro_required');
    expect((await viewer.call('POST', `/shares/${share.id}/accept`)).body.status).toBe('active');
  });

  it('end at once on revoking, and bring the whole history when made again', async () => {
    const time = swim(mia);
    await owner.push(time);
    const share = await owner.share(mia, viewer);
    await viewer.pull();
    await owner.call('DELETE', `/shares/${share.id}`);
    await owner.push(edit(mia, 1, { name: 'Mia B' }));

    expect(await viewer.anotherPhone().sync([])).toMatchObject({
      changes: [],
      sharedSwimmerIds: [],
    });
    expect([await listed(viewer, 'swimmers'), await listed(viewer, 'shares')]).toEqual([[], []]);
    await owner.share(mia, viewer);
    expect(idsOf(...(await viewer.pull()))).toEqual(idsOf(mia, time));
  });

  it('go with a deleted swimmer', async () => {
    await owner.share(mia, viewer);
    await owner.push(remove(mia, 1));
    expect(await viewer.sync([])).toMatchObject({ changes: [], sharedSwimmerIds: [] });
    expect(await listed(owner, 'shares')).toEqual([]);
    expect((await invite()).status).toBe(404);
  });
});

describe('what a viewer receives', () => {
  beforeEach(() => owner.share(mia, viewer));

  it('is that swimmer only, and nothing of other swimmers or viewers', async () => {
    const [both, leoOnly] = [meet(), meet()];
    const hers = [swim(mia), goal(mia), event(both, mia)];
    const his = [swim(leo), goal(leo), event(both, leo), event(leoOnly, leo)];
    await owner.push(both, leoOnly, plan(mia), ...hers, ...his);
    await owner.push(remove(his[0], 1), edit(leoOnly, 1, { name: 'Renamed' }));
    await invite('other@example.org');

    expect(idsOf(...(await viewer.pull()))).toEqual(idsOf(mia, both, ...hers));
    expect(await listed(viewer, 'shares')).toHaveLength(1);
  });

  it('includes a meet while it holds an event of that swimmer, each time as a newer version', async () => {
    const gala = meet();
    const [first, second] = [event(gala, mia), event(gala, mia)];
    await owner.push(gala);
    await viewer.pull();
    const versions = [];
    async function meetAfter(change) {
      await owner.push(change);
      const { version, record } = (await viewer.pull()).find(({ kind }) => kind === 'meet');
      expect(version).toBeGreaterThan(versions.at(-1) ?? 0);
      versions.push(version);
      return record.name;
    }
    expect(await meetAfter(first)).toBe('County Open');
    expect(await meetAfter(edit(gala, 1, { name: 'Regionals' }))).toBe('Regionals');
    expect(await meetAfter(remove(first, 1))).toBeUndefined();
    expect(await meetAfter(second)).toBe('Regionals');
    expect(await meetAfter(remove(gala, 2))).toBeUndefined();
    expect(await viewer.heldIds()).toEqual(idsOf(mia));
  });

  it('is a bare tombstone for what moves to another swimmer', async () => {
    const gala = meet();
    const moving = [swim(mia), event(gala, mia)];
    await owner.push(gala, ...moving);
    await viewer.pull();
    await owner.push(...moving.map((change) => edit(change, 1, { swimmerId: leo.record.id })));

    const changes = await viewer.pull();
    expect(idsOf(...changes)).toEqual(idsOf(gala, ...moving));
    for (const { record } of changes)
      expect(Object.keys(record)).toEqual(['id', 'updatedAt', 'deletedAt']);
    await owner.push(edit(moving[0], 2));
    expect(await viewer.heldIds()).toEqual(idsOf(mia, moving[0]));
  });

  it('keeps what moves between two swimmers that are both shared', async () => {
    await owner.share(leo, viewer);
    const gala = meet();
    const [hers, his] = [event(gala, mia), swim(leo)];
    await owner.push(gala, hers, his);
    await viewer.pull();
    await owner.push(
      edit(hers, 1, { swimmerId: leo.record.id }),
      edit(his, 1, { swimmerId: mia.record.id }),
    );
    expect(await viewer.heldIds()).toEqual(idsOf(mia, leo, gala, hers, his));
  });

  it('comes in pages across its own and shared swimmers', async () => {
    await owner.share(leo, viewer);
    const own = swimmer();
    const many = (of) => Array.from({ length: 499 }, () => swim(of));
    const [ownSwims, hers, his] = [many(own), many(mia), many(leo)];
    await viewer.anotherPhone().push(own, ...ownSwims);
    await owner.push(...hers);
    await owner.push(...his);
    expect(idsOf(...(await viewer.pull()))).toEqual(
      idsOf(own, mia, leo, ...ownSwims, ...hers, ...his),
    );
  });
});
