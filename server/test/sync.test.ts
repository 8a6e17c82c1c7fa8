import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { edit, event, goal, idsOf, meet, minutesAgo, plan, remove, swim, swimmer } from './records';
import { serverForTests } from './testServer';

const server = serverForTests();
const statuses = (results) => results.map(({ status }) => status);

describe('pushing and pulling', () => {
  it('applies parents first, answers in request order, and gives a new phone everything', async () => {
    const phone = await server.signIn();
    const [mia, gala] = [swimmer(), meet()];
    const race = event(gala, mia);
    const time = swim(mia, {
      meetEventId: race.record.id,
      ownerId: 'forged',
      recordedBy: 'forged',
    });
    const batch = [plan(mia), goal(mia), time, race, gala, mia];

    expect(await phone.push(...batch)).toEqual(
      batch.map(({ record }) => ({ id: record.id, status: 'applied', version: 1 })),
    );
    const other = phone.anotherPhone();
    expect(await other.heldIds()).toEqual(idsOf(...batch));
    const { id } = phone.user;
    expect(other.held.get(time.record.id)).toEqual({ ...time.record, ownerId: id, recordedBy: id });
    expect(await other.pull()).toEqual([]);
  });

  it('pages, and misses nothing while several phones commit at once', async () => {
    const reader = await server.signIn();
    const mia = swimmer();
    await reader.anotherPhone().push(mia);
    const batches = Array.from({ length: 48 }, () => Array.from({ length: 25 }, () => swim(mia)));
    let writing = true;
    const writes = Promise.all(batches.map((batch) => reader.anotherPhone().send(batch)));
    void writes.finally(() => (writing = false));
    while (writing) await reader.pull();

    expect(await reader.heldIds()).toEqual(idsOf(mia, ...batches.flat()));
    const late = reader.anotherPhone();
    expect(await late.sync([])).toMatchObject({ more: true, changes: { length: 500 } });
    expect(await late.pull()).toHaveLength(701);
  });

  it('refuses no swimmer or swim over the Free limit', async () => {
    const phone = await server.signIn();
    const squad = [swimmer(), swimmer(), swimmer()];
    expect(statuses(await phone.push(...squad, swim(squad[2])))).toEqual(Array(4).fill('applied'));
  });

  it("starts from the beginning on another account's cursor, and refuses a made-up one", async () => {
    const [phone, other] = [await server.signIn(), await server.signIn()];
    await phone.push(swimmer(), swimmer());
    const leo = swimmer();
    await other.push(leo);
    expect(idsOf(...(await other.sync([], { cursor: phone.cursor })).changes)).toEqual(idsOf(leo));
    expect((await other.send([], { cursor: 'junk' })).body.error.code).toBe('bad_cursor');
  });
});

describe('invalid records', () => {
  it('names the cause and blocks nothing', async () => {
    const phone = await server.signIn();
    const [mia, longCourse] = [swimmer(), meet({ course: 'LCM' })];
    const results = await phone.push(
      swim(mia, { totalMs: 5000 }),
      swimmer({ name: 'a\0b' }),
      event(longCourse, mia, { stroke: 'IM' }),
      { ...swim(mia), kind: 'lap' },
      { ...swim(mia), baseVersion: -1 },
      swim(mia, { id: mia.record.id }),
      swim(mia, { splits: Array(100_000).fill(0) }),
      null,
      mia,
      longCourse,
      swim(mia),
    );
    const causes = [
      /under 9 seconds/,
      /^name/,
      /medley/,
      /^kind/,
      /^baseVersion/,
      /id of a swimmer/,
      /too many/,
      /object/,
    ];
    causes.forEach((cause, place) =>
      expect(results[place]).toMatchObject({
        status: 'invalid',
        message: expect.stringMatching(cause),
      }),
    );
    expect(statuses(results.slice(8))).toEqual(['applied', 'applied', 'applied']);
  });

  it('answers any junk in any field of any kind', async () => {
    const phone = await server.signIn();
    const [mia, gala] = [swimmer(), meet()];
    await phone.push(mia, gala);
    const junk = fc.oneof(
      fc.jsonValue(),
      fc.constantFrom('\0', '\ud800', 1e308, '0000-01-01T00:00:00Z', [null], [{}]),
    );
    const makers = [
      swimmer,
      meet,
      () => swim(mia),
      () => event(gala, mia),
      () => goal(mia),
      () => plan(mia),
    ];
    const changes = makers.flatMap((make) =>
      [...Object.keys(make().record), 'deletedAt', 'meetEventId'].flatMap((field, seed) =>
        fc.sample(junk, { numRuns: 20, seed }).map((value) => edit(make(), 0, { [field]: value })),
      ),
    );
    while (changes.length > 0) {
      const results = await phone.push(...changes.splice(0, 499), swim(mia));
      expect(results.at(-1).status).toBe('applied');
    }
  });

  it('keeps a meet from changing to a course in which one of its events is impossible', async () => {
    const phone = await server.signIn();
    const [mia, gala] = [swimmer(), meet()];
    const medley = event(gala, mia, { stroke: 'IM' });
    await phone.push(mia, gala, medley);
    const toLong = edit(gala, 1, { course: 'LCM' });
    expect((await phone.push(toLong))[0].message).toMatch(/100 IM/);
    expect(statuses(await phone.push(toLong, edit(medley, 1, { distance: 200 })))).toEqual([
      'applied',
      'applied',
    ]);
  });

  it('refuses an oversized batch or body, and a missing sentAt', async () => {
    const phone = await server.signIn();
    const many = await phone.send(Array.from({ length: 501 }, () => swimmer()));
    expect([many.status, many.body.error.message]).toEqual([400, expect.stringMatching(/500/)]);
    const large = await phone.send([swimmer({ name: 'x'.repeat(4_200_000) })]);
    expect([large.status, large.body.error.code]).toEqual([413, 'too_large']);
    expect((await phone.send([], { sentAt: undefined })).body.error.message).toMatch(/^sentAt/);
    expect(await phone.heldIds()).toEqual([]);
  });
});

describe("someone else's data", () => {
  it('gets 403 with the ids, whichever id points at it, and nothing is applied', async () => {
    const [owner, other] = [await server.signIn(), await server.signIn()];
    const [mia, gala, leo, ownGala] = [swimmer(), meet(), swimmer(), meet()];
    const race = event(gala, mia);
    await owner.push(mia, gala, race);
    const trespasses = [
      edit(mia, 1, { name: 'Taken' }),
      remove(gala, 1),
      swim(mia),
      swim(mia, { totalMs: 'junk' }),
      swim(leo, { meetEventId: race.record.id }),
      event(gala, leo),
      event(ownGala, mia),
      goal(mia),
      plan(mia),
    ];
    const { status, body } = await other.send([leo, ownGala, ...trespasses]);
    expect([status, body.error.code]).toEqual([403, 'not_owner']);
    expect(body.error.ids.sort()).toEqual(idsOf(...trespasses));
    expect(await other.heldIds()).toEqual([]);
    expect(await owner.pull()).toEqual([]);
  });

  it('gives an id that two accounts push at once to one of them', async () => {
    const phones = [await server.signIn(), await server.signIn()];
    for (let round = 0; round < 10; round++) {
      const mia = swimmer();
      const replies = await Promise.all(phones.map((phone) => phone.send([mia])));
      expect(statuses(replies).sort()).toEqual([200, 403]);
    }
  });
});

describe('deleting', () => {
  it("removes a swimmer's records on every phone, also those the deleter never saw", async () => {
    const a = await server.signIn();
    const b = a.anotherPhone();
    const [mia, gala] = [swimmer(), meet()];
    const known = swim(mia);
    await b.push(mia, gala, known, event(gala, mia), goal(mia), plan(mia));
    await a.push(swim(mia), edit(known, 1, { disqualified: true }));

    const earlier = minutesAgo(5);
    const results = await b.push(remove(known, 1, earlier), edit(mia, 1, { deletedAt: earlier }));
    expect(statuses(results)).toEqual(['applied', 'applied']);
    expect(await a.heldIds()).toEqual(idsOf(gala));
    expect(await b.heldIds()).toEqual(idsOf(gala));
    expect(statuses(await a.push(remove(known, 2)))).toEqual(['applied']);
    expect(await a.push(swim(mia))).toMatchObject([{ status: 'invalid', reason: 'swimmer_gone' }]);
  });

  it("removes a meet's events and keeps its swims", async () => {
    const phone = await server.signIn();
    const [mia, gala] = [swimmer(), meet()];
    const race = event(gala, mia);
    const [first, late] = [1, 2].map(() => swim(mia, { meetEventId: race.record.id }));
    await phone.push(mia, gala, race, first);
    await phone.push(remove(gala, 1));

    expect(await phone.push(late, event(gala, mia))).toMatchObject([
      { status: 'applied' },
      { status: 'invalid', reason: 'meet_gone' },
    ]);
    expect(await phone.heldIds()).toEqual(idsOf(mia, first, late));
    expect(phone.held.get(late.record.id)).not.toHaveProperty('meetEventId');
    expect(await phone.push(late)).toMatchObject([{ status: 'applied', version: 1 }]);
  });

  it('keeps a swim that the same batch moves off a deleted swimmer', async () => {
    const phone = await server.signIn();
    const [mia, leo] = [swimmer(), swimmer()];
    const time = swim(mia);
    await phone.push(mia, leo, time);
    const results = await phone.push(remove(mia, 1), edit(time, 1, { swimmerId: leo.record.id }));
    expect(statuses(results)).toEqual(['applied', 'applied']);
    expect(await phone.heldIds()).toEqual(idsOf(leo, time));
  });

  it('lets no delayed create bring back a deleted record', async () => {
    const phone = await server.signIn();
    const mia = swimmer({ updatedAt: minutesAgo(10) });
    expect(statuses(await phone.push(remove(mia, 0, minutesAgo(5))))).toEqual(['applied']);
    const { results } = await phone.sync([mia], { sentAt: minutesAgo(10) });
    expect(results[0].winner).toHaveProperty('deletedAt');
    expect(await phone.heldIds()).toEqual([]);
  });
});
