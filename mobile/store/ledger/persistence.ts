import { type Kind, KINDS } from '@swim/domain/records/kinds';

import { unwrap, wrap } from '@/lib/storage/format';
import type { Pair } from '@/lib/storage/types';

import type { StoreContext, Thunk } from '../types';
import type { Entry, LedgerChange } from './entry';
import { ledgerChanged, shelvesRead, shelvesReread, swimsUnreachable } from './reducer';
import { applyChange, type Shelves } from './shelves';

const keyOf = (userId: string, kind: Kind, id: string): string => `${userId}/${kind}/${id}`;

async function read(
  { storage, userId }: StoreContext,
  kinds: Kind[],
): Promise<{ shelves: Shelves; unreadable: number }> {
  const put: Entry[] = [];
  let unreadable = 0;
  const take = ([key, text]: Pair): void => {
    const entry = unwrap<Entry>(text);
    if (entry?.record && key === keyOf(userId, entry.kind, entry.record.id)) put.push(entry);
    else unreadable += 1;
  };
  await Promise.all(
    kinds.map((kind) =>
      storage.records.scan(keyOf(userId, kind, ''), (pairs) => pairs.forEach(take)),
    ),
  );
  return { shelves: applyChange(new Map(), { put }), unreadable };
}

export const loadAllButSwims = (): Thunk<Promise<void>> => async (dispatch, _, context) => {
  const kinds = KINDS.filter((kind) => kind !== 'swim');
  dispatch(shelvesRead(await read(context, kinds)));
};

export const loadSwims = (): Thunk<Promise<void>> => (dispatch, _, context) =>
  context
    .inTurn(async () => {
      dispatch(shelvesRead({ ...(await read(context, ['swim'])), swims: 'ready' }));
    })
    .catch(() => void dispatch(swimsUnreachable()));

/** Takes in what another browser tab has written. */
export const rereadShelves = (): Thunk<Promise<void>> => async (dispatch, _, context) => {
  dispatch(shelvesReread((await read(context, [...KINDS])).shelves));
};

/**
 * The only way that records change. Changes run one at a time, each decided on the result of the
 * last, and reach the screen only once they are on disk. Rejects when the write fails.
 */
export const commit =
  (decide: (shelves: Shelves) => LedgerChange): Thunk<Promise<void>> =>
  (dispatch, getState, { storage, userId, inTurn }) =>
    inTurn(async () => {
      const { put = [], drop = [] } = decide(getState().ledger.shelves);
      const written: LedgerChange = {};
      try {
        if (put.length > 0) {
          await storage.records.write(
            put.map((entry) => [keyOf(userId, entry.kind, entry.record.id), wrap(entry)]),
          );
          written.put = put;
        }
        if (drop.length > 0) {
          await storage.records.remove(drop.map(({ kind, id }) => keyOf(userId, kind, id)));
          written.drop = drop;
        }
      } catch (cause) {
        throw new Error('Could not write to this phone’s storage. Free some space and try again.', {
          cause,
        });
      } finally {
        if (written.put ?? written.drop) dispatch(ledgerChanged(written));
      }
    });
