import type { Kind, RecordOf } from '@swim/domain/records/kinds';

import { deleteRecord, type Edit, saveRecords } from '@/store/ledger/edits';
import { flagOf } from '@/store/ledger/queue';
import {
  discardEdit,
  dismissLostEdit,
  reassignSwim,
  restoreLostEdit,
} from '@/store/ledger/resolutions';
import { allEntries } from '@/store/ledger/shelves';
import { selectRecord } from '@/store/selectors/records';
import { selectQueue } from '@/store/selectors/sync';

import { aMeet, anEvent, aSwim, aSwimmer } from '../../test/records';
import type { Dice } from './dice';
import type { App } from './phone';
import type { Witness } from './witness';

const FIRST_SWIM_AT = Date.UTC(2020, 0, 1);

/** Does what the screens let an owner do, by what that app shows at the time. */
export class User {
  /** Makes each swim's start, and each edit's time, unlike any other. */
  private serial = 0;
  private readonly swimmerIds: string[] = [];

  constructor(
    private readonly dice: Dice,
    private readonly witness: Witness,
  ) {}

  act(app: App): Promise<unknown> {
    return this.dice.weighted<() => Promise<unknown>>([
      [2, () => this.addSwimmer(app)],
      [10, () => this.addSwims(app, 1)],
      [14, () => this.editSwim(app)],
      [5, () => this.enterEvent(app)],
      [2, () => this.rename(app, 'swimmer')],
      [1, () => this.rename(app, 'meet')],
      [
        3,
        () =>
          this.remove(
            app,
            this.dice.weighted([
              [3, 'swim'],
              [1, 'event'],
              [1, 'meet'],
            ]),
          ),
      ],
      [1, () => this.remove(app, 'swimmer')],
      [4, () => this.settleFlag(app)],
    ])();
  }

  async addSwimmer(app: App): Promise<string> {
    const id = this.dice.id();
    this.swimmerIds.push(id);
    await this.save(app, aSwimmer({ id }));
    return id;
  }

  /** Now and then the swimmer is gone by the time that Review is saved. */
  async addSwims(app: App, count: number): Promise<void> {
    const id = this.dice.oneIn(10) ? this.dice.pick(this.swimmerIds) : this.any(app, 'swimmer')?.id;
    if (!id) return;
    const swims = Array.from({ length: count }, () =>
      aSwim(aSwimmer({ id }), {
        id: this.dice.id(),
        totalMs: this.newTime(),
        swamAt: new Date(FIRST_SWIM_AT + this.serial).toISOString(),
        meetEventId: count === 1 ? this.any(app, 'event')?.id : undefined,
      }),
    );
    for (const { record } of swims) this.witness.written(record.id, app.phone.name);
    await this.save(app, ...swims);
  }

  async reassign(app: App, { id, totalMs }: RecordOf['swim'], swimmerId: string): Promise<void> {
    this.witness.written(id, app.phone.name).kept.add(totalMs);
    await app.store.dispatch(reassignSwim(id, swimmerId));
  }

  private newTime(): number {
    return 60_000 + 10 * ++this.serial;
  }

  private save(app: App, ...edits: Edit[]): Promise<void> {
    return app.store.dispatch(saveRecords(...edits));
  }

  private any<K extends Kind>(app: App, wanted: K): RecordOf[K] | undefined {
    const living = allEntries(app.store.getState().ledger.shelves).filter(
      ({ kind, record }) => kind === wanted && !record.deletedAt,
    );
    return this.dice.pick(living)?.record as RecordOf[K] | undefined;
  }

  private async editSwim(app: App): Promise<void> {
    const swim = this.any(app, 'swim');
    if (!swim) return;
    const swimmerId = (this.dice.oneIn(4) && this.any(app, 'swimmer')?.id) || swim.swimmerId;
    this.witness.written(swim.id, app.phone.name).replaced.add(swim.totalMs);
    await this.save(app, { kind: 'swim', record: { ...swim, swimmerId, totalMs: this.newTime() } });
  }

  /** Makes an event, or moves one to another swimmer or meet. */
  private async enterEvent(app: App): Promise<void> {
    const swimmer = this.any(app, 'swimmer');
    if (!swimmer) return;
    const known = this.dice.oneIn(3) ? undefined : this.any(app, 'meet');
    const meet = aMeet(known ?? { id: this.dice.id() });
    const id = (this.dice.oneIn(2) && this.any(app, 'event')?.id) || this.dice.id();
    await this.save(app, ...(known ? [] : [meet]), anEvent(meet, aSwimmer(swimmer), { id }));
  }

  private async rename(app: App, kind: 'swimmer' | 'meet'): Promise<void> {
    const record = this.any(app, kind);
    const name = `Name ${++this.serial}`;
    if (record) await this.save(app, { kind, record: { ...record, name } } as Edit);
  }

  private async remove(app: App, kind: Kind): Promise<void> {
    const id = this.any(app, kind)?.id;
    if (!id) return;
    await app.store.dispatch(deleteRecord(kind, id));
    if (kind === 'swimmer') this.witness.deletedSwimmers.add(id);
    for (const entry of selectQueue(app.store.getState()).unsynced) {
      if (entry.kind === 'swim' && [entry.record.id, entry.record.swimmerId].includes(id)) {
        this.witness.written(entry.record.id, app.phone.name).givenUp = true;
      }
    }
  }

  private async settleFlag(app: App): Promise<void> {
    const state = app.store.getState();
    const entry = this.dice.pick(selectQueue(state).flagged);
    if (entry?.kind !== 'swim') return;
    const ref = { kind: entry.kind, id: entry.record.id };
    const swimmer = this.any(app, 'swimmer');
    const inConflict = flagOf(state.ledger.shelves, entry) === 'conflict';
    if (inConflict && this.dice.oneIn(2)) return app.store.dispatch(dismissLostEdit(ref));
    if (!inConflict && swimmer && !this.dice.oneIn(4)) {
      return this.reassign(app, entry.record, swimmer.id);
    }
    const history = this.witness.written(ref.id, app.phone.name);
    await app.store.dispatch(inConflict ? restoreLostEdit(ref) : discardEdit(ref));
    const after = selectRecord(app.store.getState(), 'swim', ref.id);
    if (inConflict && after) history.kept.add(after.totalMs);
    else history.givenUp = true;
  }
}
