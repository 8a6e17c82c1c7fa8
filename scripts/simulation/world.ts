import assert from 'node:assert/strict';
import { setImmediate as idle } from 'node:timers/promises';

import type { Share } from '@swim/domain/api/replies';
import type { SyncReply, SyncRequest } from '@swim/domain/api/sync';

import { selectQueue } from '@/store/selectors/sync';

import type { Answer, Backend } from './backend';
import type { Dice } from './dice';
import { App, type Phone } from './phone';
import type { Witness } from './witness';

const MOST_ROUNDS = 40;

export type Tally = Record<string, number>;

/** The apps, and the unreliable network between them and the server. */
export class World {
  readonly apps: App[] = [];
  /** Requests that the network will deliver late, or once more. No one hears the answer. */
  readonly strays: { app: App; request: SyncRequest }[] = [];

  constructor(
    private readonly backend: Backend,
    private readonly dice: Dice,
    private readonly witness: Witness,
    private readonly tally: Tally,
  ) {}

  count(what: string): void {
    this.tally[what] = (this.tally[what] ?? 0) + 1;
  }

  async launch(phone: Phone, place = this.apps.length): Promise<void> {
    this.apps[place] = await new App(phone).launch(() => this.backend.clock.now);
    await idle();
  }

  async restart(app: App): Promise<void> {
    app.kill();
    if (app.flight && !app.flight.answer) this.strays.push({ app, request: app.flight.request });
    await this.launch(app.phone, this.apps.indexOf(app));
  }

  /** Moves an app's sync one step on, or spoils that step. */
  async stepSync(app: App): Promise<void> {
    const { flight } = app;
    if (!flight) return app.startSync();
    const { request, answer } = flight;
    if (this.dice.oneIn(4)) {
      const late = !answer && this.dice.oneIn(2);
      if (late) this.strays.push({ app, request });
      this.count(answer ? 'replies dropped' : late ? 'requests delayed' : 'requests dropped');
      return flight.land();
    }
    if (!answer) {
      flight.answer = await this.serve(app, request);
      if (!this.dice.oneIn(5)) return;
      this.strays.push({ app, request });
      return this.count('requests repeated');
    }
    if (this.dice.oneIn(6)) {
      app.fault = {
        afterWrites: this.dice.below(3),
        kind: this.dice.oneIn(3) ? 'diskFull' : 'kill',
      };
    }
    flight.land(answer);
    await idle();
    app.fault = undefined;
    if (!app.dead) return;
    this.count('kills while storing a reply');
    await this.restart(app);
  }

  async deliverStray(): Promise<void> {
    if (this.strays.length === 0) return;
    const [stray] = this.strays.splice(this.dice.below(this.strays.length), 1);
    if (stray) await this.serve(stray.app, stray.request);
  }

  /** Every app syncs to its end over a sound network. */
  async syncAll(): Promise<void> {
    for (const app of this.apps) app.startSync();
    await idle();
    for (let round = 0; this.apps.some(({ syncing }) => syncing); round++) {
      assert.ok(round < MOST_ROUNDS, 'Sync does not come to an end.');
      for (const app of this.apps) {
        const { flight } = app;
        flight?.land(flight.answer ?? (await this.serve(app, flight.request)));
        await idle();
      }
    }
  }

  checkFlags(): void {
    for (const { store } of this.apps) {
      for (const { record, lostEdit, rejection } of selectQueue(store.getState()).flagged) {
        assert.equal(rejection, undefined, `${record.id} was refused: ${rejection?.message}`);
        if (lostEdit) this.witness.checkConflict(record.id);
      }
    }
  }

  /** Shares a swimmer with the viewer, or revokes the share that they have. */
  async toggleShare(owner: Phone, viewer: Phone): Promise<void> {
    const { call } = this.backend;
    const { token } = owner.signedIn;
    const listing = await call<{ swimmers: { id: string }[] }>(token, 'GET', '/swimmers');
    const swimmerId = this.dice.pick(listing.data.swimmers.map(({ id }) => id).sort());
    if (!swimmerId) return;
    const viewerEmail = viewer.signedIn.user.email;
    const { id, status } = (await call<Share>(token, 'POST', '/shares', { swimmerId, viewerEmail }))
      .data;
    const moved = await (status === 'active'
      ? call<Share>(token, 'DELETE', `/shares/${id}`)
      : call<Share>(viewer.signedIn.token, 'POST', `/shares/${id}/accept`, {}));
    assert.equal(moved.status, 200);
    this.count(`shares made ${moved.data.status}`);
  }

  private async serve(app: App, request: SyncRequest): Promise<Answer<SyncReply>> {
    const answer = await this.backend.call<SyncReply>(
      app.phone.signedIn.token,
      'POST',
      '/sync',
      request,
    );
    assert.equal(answer.status, 200, JSON.stringify(answer.data));
    this.witness.served(request, answer.data);
    for (const { status } of answer.data.results) this.count(`changes answered ${status}`);
    return answer;
  }
}
