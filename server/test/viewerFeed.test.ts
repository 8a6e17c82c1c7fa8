import fc from 'fast-check';
import { expect, it } from 'vitest';

import { edit, event, meet, remove, swim, swimmer } from './records';
import { serverForTests } from './testServer';

const server = serverForTests();

const step = fc.record({
  kind: fc.constantFrom('swim', 'event', 'event', 'meet'),
  slot: fc.nat(2),
  deletes: fc.constantFrom(false, false, false, true),
  who: fc.nat(2),
  where: fc.nat(2),
  then: fc.constantFrom('batch', 'push', 'pull'),
});

it('leaves a viewer with exactly the shared records, after any edits, moves and deletes', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 30, maxLength: 60 }),
    async (steps) => {
      const [owner, viewer] = [await server.signInPro(), await server.signIn()];
      const squad = [swimmer(), swimmer(), swimmer()];
      const meets = [meet(), meet(), meet()];
      const slots = {
        meet: meets,
        swim: squad.map((of) => swim(of)),
        event: squad.map((of) => event(meets[0], of)),
      };
      const versions = new Map();
      async function send(changes) {
        const { changes: pulled } = await owner.sync(changes);
        for (const { record, version } of pulled) versions.set(record.id, version);
      }
      await send([...squad, ...meets]);
      for (const shared of squad.slice(0, 2)) await owner.share(shared, viewer);

      let batch = [];
      for (const [count, { kind, slot, deletes, who, where, then }] of steps.entries()) {
        const change = slots[kind][slot];
        const base = versions.get(change.record.id) ?? 0;
        const fields = {
          name: `Meet ${count}`,
          swimmerId: squad[who].record.id,
          meetId: meets[where].record.id,
        };
        batch.push(deletes ? remove(change, base) : edit(change, base, fields));
        if (then === 'batch') continue;
        await send(batch);
        batch = [];
        if (then !== 'pull') continue;

        await viewer.pull();
        const all = [...owner.held.values()];
        const theirs = all.filter(({ id, swimmerId }) =>
          viewer.sharedSwimmerIds.includes(swimmerId ?? id),
        );
        const theirMeets = all.filter(({ id }) => theirs.some(({ meetId }) => meetId === id));
        expect(viewer.held).toEqual(
          new Map([...theirs, ...theirMeets].map((record) => [record.id, record])),
        );
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 12 });
});
