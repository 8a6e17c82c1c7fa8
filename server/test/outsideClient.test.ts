/** A client that knows the wire format and none of the app's habits. */
import { expect, it } from 'vitest';

import { records } from '../src/db/schema';
import { edit, event, goal, meet, minutesAgo, plan, remove, swim, swimmer } from './records';
import { serverForTests } from './testServer';

const server = serverForTests();
const outcomes = (results) => results.map(({ status, message }) => message ?? status);
const session = (day) => ({ day, focus: 'Turns', sets: ['8 x 50'] });

it('may give null for any field that it may leave out', async () => {
  const phone = await server.signIn();
  const unset = { deletedAt: null, ownerId: null };
  const mia = swimmer({ ...unset, club: null, archivedAt: null });
  const gala = meet({ ...unset, venue: null, reminderLeadMin: null });
  const time = swim(mia, { meetEventId: null, disqualified: null, recordedBy: null, splits: null });
  const week = edit(plan(mia), 0, { sessions: [{ ...session(2), done: null }] });
  const race = event(gala, mia, { heat: null, lane: null });
  const results = await phone.push(mia, gala, time, week, race, goal(mia, { startMs: null }));

  expect(outcomes(results)).toEqual(Array(6).fill('applied'));
  expect(phone.held.get(gala.record.id).reminderLeadMin).toBe(15);
  expect(phone.held.get(time.record.id).splits).toEqual([]);
  expect((await phone.sync(null, { deviceId: null, cursor: undefined })).changes).toHaveLength(6);
});

it('gets its instants back in one form, and its text as it was', async () => {
  const phone = await server.signIn();
  const name = `Zoë "O'Neil" <b>&amp; \\u0000 $1 🏊‍♀️`;
  const mia = swimmer({ name, updatedAt: '2026-01-02T10:00:00Z' });
  const time = swim(mia, { swamAt: '2026-01-02T11:00:00.123456+01:00' });
  await phone.sync([time, mia], { sentAt: '2026-01-02T10:00:05Z' });
  expect(phone.held.get(time.record.id).swamAt).toBe('2026-01-02T10:00:00.123Z');
  expect((await phone.call('GET', '/swimmers')).body.swimmers).toMatchObject([{ name }]);
});

it('is in no conflict with itself over an id that it sends twice in a batch, or a batch twice', async () => {
  const phone = await server.signIn();
  const mia = swimmer();
  const [time, mistake] = [1, 2].map(() =>
    swim(mia, { totalMs: 60_000, updatedAt: minutesAgo(1) }),
  );
  const corrected = edit(time, 0, { totalMs: 61_000, updatedAt: time.record.updatedAt });
  const batch = [mia, mia, time, corrected, mistake, remove(mistake, 0)];
  const results = await phone.push(...batch);

  expect(outcomes(results)).toEqual(Array(6).fill('applied'));
  expect(await phone.push(...batch)).toMatchObject(Array(6).fill({ status: 'applied' }));
  expect([...phone.held.values()]).toMatchObject([{ name: 'Mia' }, { totalMs: 61_000 }]);
});

it('may number a week from 1 to 7, but not from 0 to 7', async () => {
  const phone = await server.signIn();
  const mia = swimmer();
  const [fromOne, eightDays] = [1, 0].map((first) =>
    edit(plan(mia), 0, { sessions: [first, 3, 7].map(session) }),
  );
  expect(outcomes(await phone.push(mia, fromOne, eightDays))).toEqual([
    'applied',
    'applied',
    expect.stringMatching(/0 to 6/),
  ]);
  expect(phone.held.get(fromOne.record.id).sessions.map(({ day }) => day)).toEqual([0, 2, 6]);
});

it('cannot leave a meet with an event that its course makes impossible', async () => {
  const phone = await server.signIn();
  const [mia, gala] = [swimmer(), meet()];
  const medley = event(gala, mia, { stroke: 'IM' });
  await phone.push(mia, gala, medley);
  await phone.push(edit(gala, 1, { course: 'LCM' }), edit(medley, 1, { lane: 4 }));
  expect(phone.held.get(gala.record.id).course).toBe('SCM');
});

it('leaves no name or time in the database by deleting, also after a conflict', async () => {
  const phone = await server.signIn();
  const mia = swimmer({ name: 'Wilhelmina', updatedAt: minutesAgo(9) });
  const swims = [1, 2].map(() => swim(mia, { totalMs: 77_770, updatedAt: minutesAgo(9) }));
  await phone.push(mia, ...swims);
  await phone.push(edit(mia, 0, { club: 'Otters' }), ...swims.map((each) => edit(each, 0)));
  const mentions = async () =>
    (await server.db.select().from(records)).filter((row) =>
      /Wilhelmina|:77770\b/.test(JSON.stringify(row)),
    );

  expect(await mentions()).toHaveLength(3);
  await phone.push(remove(swims[0], 2));
  expect(await mentions()).toHaveLength(2);
  await phone.push(remove(mia, 2));
  expect(await mentions()).toEqual([]);
});
