/** The reminder service on the real store, against the fake scheduler and a controlled clock. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { amendMeet } from '@swim/domain/meets/amendMeet';
import { dayOf } from '@swim/domain/meets/programme';
import { shifted, unswumOn } from '@swim/domain/meets/shift';
import fc from 'fast-check';

import { deviceStorage } from '@/lib/storage/deviceStorage';
import { startReminders } from '@/services/reminders';
import { deleteRecord, saveRecords } from '@/store/ledger/edits';
import { allEntries } from '@/store/ledger/shelves';
import { openStore } from '@/store/openStore';
import { selectProgramme, selectProgrammeOf } from '@/store/selectors/meets';

import { aMeet, anEvent, aSwim, aSwimmer } from '../../test/records';
import { moveApp } from './fakes/appState';
import { deliverDue, reset, system } from './fakes/notifications';

const MINUTE = 60_000;
/** New York's clocks go forward on Sunday 14 March 2027, at 07:00 UTC. */
const START = Date.parse('2027-03-13T22:00:00Z');
const ZONES = ['America/New_York', 'Australia/Sydney', 'Asia/Kathmandu', 'America/Los_Angeles'];
const iso = (ms: number) => new Date(ms).toISOString();

let store, service, close;

async function launch() {
  ({ store, close } = await openStore({ id: 'parent', plan: 'free' }, deviceStorage));
  service = startReminders({ store });
}
async function quit() {
  service.stop();
  await close();
}
const settle = () => jest.advanceTimersByTimeAsync(0);
const save = (...records) => store.dispatch(saveRecords(...records));
const asEvents = (entries) => entries.map((record) => ({ kind: 'event', record }));
const held = () =>
  [...system.pending.values()]
    .filter(({ identifier }) => !system.disarmed.has(identifier))
    .map(({ content, trigger }) => `${iso(trigger.date)} ${content.data.entryId}`)
    .sort();

async function begin(eventCount: number) {
  await AsyncStorage.clear();
  reset();
  system.status = 'granted';
  jest.setSystemTime(START);
  await launch();
  const swimmers = ['Mia', 'Leo', 'Ada'].map((name) => aSwimmer({ name }));
  const meets = ZONES.slice(0, 3).map((timeZone) =>
    aMeet({ timeZone, startDate: '2027-03-10', endDate: '2027-03-20' }),
  );
  const events = Array.from({ length: eventCount }, (_, n) =>
    anEvent(meets[n % 3], swimmers[(n >> 1) % 3], {
      id: `event-${1000 + n}`,
      callingRoomAt: iso(START + (20 + n * 11) * MINUTE),
    }),
  );
  await save(...swimmers, ...meets, ...events);
  await settle();
}

/** Worked out from the stored records alone, without the app's selectors or planner. */
function expected() {
  const living = allEntries(store.getState().ledger.shelves).filter((e) => !e.record.deletedAt);
  const records = (kind) => living.filter((e) => e.kind === kind).map((e) => e.record);
  return records('event')
    .filter(({ id }) => !records('swim').some((swim) => swim.meetEventId === id))
    .map(({ id, meetId, callingRoomAt }) => {
      const lead = records('meet').find((meet) => meet.id === meetId).reminderLeadMin;
      return { id, call: callingRoomAt, at: Date.parse(callingRoomAt) - lead * MINUTE };
    })
    .filter(({ at }) => at > Date.now())
    .sort((a, b) => a.at - b.at || a.call.localeCompare(b.call) || a.id.localeCompare(b.id))
    .slice(0, 60)
    .map(({ id, at }) => `${iso(at)} ${id}`)
    .sort();
}

async function pass(minutes: number) {
  await settle();
  for (let minute = 0; minute < minutes; minute += 1) {
    await jest.advanceTimersByTimeAsync(MINUTE);
    await deliverDue();
  }
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'performance'] }));
afterEach(async () => {
  await quit();
  jest.useRealTimers();
});

const STEPS = {
  retime: ({ entry }, n) => {
    const call = Date.now() + (n - 30) * MINUTE;
    return save(...asEvents([{ ...entry, callingRoomAt: iso(call), startAt: iso(call + MINUTE) }]));
  },
  relane: ({ entry }, n) => save(...asEvents([{ ...entry, lane: n % 10 }])),
  add: ({ entry }, n) => save(...asEvents([{ ...entry, id: `added-${1000 + n}` }])),
  shift: (call, n) => {
    const day = unswumOn(selectProgrammeOf(store.getState(), call.meet.id), dayOf(call));
    return save(...asEvents(shifted(day, [-5, 5, 15][n % 3])));
  },
  lead: ({ meet }, n) => save({ kind: 'meet', record: { ...meet, reminderLeadMin: n % 60 } }),
  rezone: ({ meet }, n) => {
    const record = { ...meet, timeZone: ZONES[n % 4] };
    const { entries, problems } = amendMeet(
      meet,
      record,
      selectProgrammeOf(store.getState(), meet.id),
    );
    return Object.keys(problems).length || save({ kind: 'meet', record }, ...asEvents(entries));
  },
  swim: ({ entry, swimmer }) => save(aSwim({ record: swimmer }, { meetEventId: entry.id })),
  deleteEvent: ({ entry }) => store.dispatch(deleteRecord('event', entry.id)),
  deleteParent: (call, n) => {
    const kind = n % 2 ? 'meet' : 'swimmer';
    return store.dispatch(deleteRecord(kind, call[kind].id));
  },
  wait: (_, n) => pass(n % 25),
  restart: async (_, n) => {
    await quit();
    await settle();
    jest.setSystemTime(Date.now() + n * MINUTE);
    await deliverDue();
    await launch();
  },
  forceStop: async () => {
    await quit();
    await settle();
    system.disarmed = new Set(system.pending.keys());
    await launch();
  },
  permission: (_, n) => {
    system.status = n % 3 ? 'granted' : 'denied';
    moveApp('active');
  },
};

test('after any run of changes to 109 events, the phone holds exactly the plan', async () => {
  const step = fc.record({
    name: fc.constantFrom(...Object.keys(STEPS)),
    pick: fc.nat(200),
    n: fc.nat(400),
    hurried: fc.boolean(),
  });
  await begin(0);
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 25, size: 'max' }),
    async (steps) => {
      await quit();
      await settle();
      await begin(109);
      expect(held()).toHaveLength(60);
      // A slow scheduler, so that hurried steps land in the middle of a pass.
      system.beforeChange = async () => {
        for (let turn = 0; turn < 5; turn += 1) await undefined;
      };
      for (const { name, pick, n, hurried } of steps) {
        const programme = selectProgramme(store.getState());
        if (programme.length > 0) await STEPS[name](programme[pick % programme.length], n);
        if (hurried) continue;
        await settle();
        if (system.status === 'granted') expect(held()).toEqual(expected());
        else expect(expected()).toEqual(expect.arrayContaining(held()));
      }
      STEPS.permission(undefined, 1);
      await settle();
      expect(held()).toEqual(expected());
      for (const { content } of system.pending.values()) {
        const { entry } = selectProgramme(store.getState()).find(
          (c) => c.entry.id === content.data.entryId,
        );
        expect(/Lane (\d+)/.exec(content.body)?.[1]).toBe(entry.lane?.toString());
      }
      const delivered = system.delivered.map(({ identifier }) => identifier);
      expect(new Set(delivered).size).toBe(delivered.length);
      expect(store.getState().reminders.failure).toBeUndefined();
    },
  );
  await fc.assert(property, { seed: 20270314, numRuns: 40, endOnFailure: true });
});

test('an open app tops up until all 109 have come, each on its minute', async () => {
  await begin(109);
  const bodies = [...system.pending.values()].map(({ content }) => content.body);
  expect(bodies.filter((body) => body.includes('Open the app'))).toEqual([bodies[59]]);
  await pass(5 + 108 * 11);
  expect(system.delivered.map(({ trigger }) => trigger.date)).toEqual(
    Array.from({ length: 109 }, (_, n) => START + (5 + n * 11) * MINUTE),
  );
});

test('a reminder that the phone is late to deliver is left to arrive', async () => {
  await begin(1);
  await jest.advanceTimersByTimeAsync(6 * MINUTE);
  moveApp('active');
  await settle();
  await deliverDue();
  expect(system.delivered).toHaveLength(1);
});

test('one refusal is reported, costs no other reminder, and is retried', async () => {
  await begin(3);
  system.beforeChange = async (request) => {
    if (request?.content.data.entryId === 'event-1001') throw new Error('No alarms left.');
  };
  await save(...asEvents(shifted(selectProgramme(store.getState()), 5)));
  await settle();
  expect(held()).toHaveLength(2);
  expect(store.getState().reminders.failure).toMatch(/Mia · 100 Free is not set. No alarms left/);
  system.beforeChange = async () => {};
  await pass(1);
  expect(held()).toEqual(expected());
  expect(store.getState().reminders.failure).toBeUndefined();
});

test('signing out in the middle of a pass leaves nothing behind', async () => {
  await begin(109);
  await pass(5);
  expect(system.delivered).toHaveLength(1);
  await save(...asEvents(shifted(selectProgramme(store.getState()), 5)));
  service.stop();
  await service.signedOut();
  await pass(1);
  expect([...held(), ...system.delivered]).toEqual([]);
});
