import type { Kind } from '@swim/domain/records/kinds';

import type { Entry, EntryRef, LedgerChange } from '@/store/ledger/entry';
import { applyChange, findEntry, type Shelves } from '@/store/ledger/shelves';

/** The shelves with changes laid over them, so that a whole reply becomes one write. */
export class Workbench {
  private readonly touched = new Map<string, EntryRef & { entry?: Entry }>();

  constructor(private readonly base: Shelves) {}

  find(kind: Kind, id: string): Entry | undefined {
    const touched = this.touched.get(`${kind}/${id}`);
    return touched ? touched.entry : findEntry(this.base, kind, id);
  }

  put(entry: Entry): void {
    const { kind, record } = entry;
    this.touched.set(`${kind}/${record.id}`, { kind, id: record.id, entry });
  }

  drop({ kind, record: { id } }: Entry): void {
    this.touched.set(`${kind}/${id}`, { kind, id });
  }

  change(): LedgerChange {
    const touched = [...this.touched.values()];
    return {
      put: touched.flatMap(({ entry }) => entry ?? []),
      drop: touched.filter(({ entry }) => !entry),
    };
  }

  shelves(): Shelves {
    return this.touched.size === 0 ? this.base : applyChange(this.base, this.change());
  }
}
