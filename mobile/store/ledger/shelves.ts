import type { Kind } from '@swim/domain/records/kinds';

import type { Entry, LedgerChange } from './entry';

export type Shelf = ReadonlyMap<string, Entry>;

/**
 * Entries by id, on one shelf a kind, and for swims one shelf a swimmer. A save copies one shelf and
 * leaves the selectors of all others cached, so its cost does not grow with the squad.
 */
export type Shelves = ReadonlyMap<string, Shelf>;

export const swimShelfName = (swimmerId: string): string => `swim/${swimmerId}`;

function shelfNameOf(entry: Entry): string {
  return entry.kind === 'swim' ? swimShelfName(entry.record.swimmerId) : entry.kind;
}

export function findEntry<K extends Kind>(
  shelves: Shelves,
  kind: K,
  id: string,
): Entry<K> | undefined {
  if (kind !== 'swim') return shelves.get(kind)?.get(id) as Entry<K> | undefined;
  for (const shelf of shelves.values()) {
    const entry = shelf.get(id);
    if (entry?.kind === kind) return entry as Entry<K>;
  }
  return undefined;
}

export function allEntries(shelves: Shelves): Entry[] {
  return [...shelves.values()].flatMap((shelf) => [...shelf.values()]);
}

export function applyChange(shelves: Shelves, { put = [], drop = [] }: LedgerChange): Shelves {
  const copies = new Map<string, Map<string, Entry>>();
  const copyOf = (entry: Entry): Map<string, Entry> => {
    const name = shelfNameOf(entry);
    const copy = copies.get(name) ?? new Map(shelves.get(name));
    copies.set(name, copy);
    return copy;
  };
  for (const entry of put) {
    const before = findEntry(shelves, entry.kind, entry.record.id);
    if (before && shelfNameOf(before) !== shelfNameOf(entry))
      copyOf(before).delete(entry.record.id);
    copyOf(entry).set(entry.record.id, entry);
  }
  for (const { kind, id } of drop) {
    const before = findEntry(shelves, kind, id);
    if (before) copyOf(before).delete(id);
  }
  return new Map([...shelves, ...copies]);
}
