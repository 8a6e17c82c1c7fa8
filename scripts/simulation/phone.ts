import type { SignedIn } from '@swim/domain/api/replies';
import type { SyncReply, SyncRequest } from '@swim/domain/api/sync';
import { AxiosError, type AxiosResponse } from 'axios';

import { createClient } from '@/lib/api/client';
import type { TabLock } from '@/lib/device/tabLock';
import type { KeyValues } from '@/lib/storage/types';
import { createSyncEngine, type SyncEngine } from '@/services/sync/engine';
import { openStore } from '@/store/openStore';
import type { AccountStore } from '@/store/types';

import type { Answer } from './backend';

/** What outlives a restart. */
export interface Phone {
  name: string;
  signedIn: SignedIn;
  disk: Map<string, string>;
  clockErrorMs: number;
  /** Present in a browser, where several tabs share the disk. */
  locks?: Map<string, Promise<unknown>>;
}

/** A request on its way, or its answer on the way back. */
export interface Flight {
  request: SyncRequest;
  answer?: Answer<SyncReply>;
  /** Hands the answer to the app, or without one a network error. */
  land(answer?: Answer<SyncReply>): void;
}

const NEVER = new Promise<never>(() => undefined);

/** One launch of the real store and sync engine. */
export class App {
  store!: AccountStore;
  flight?: Flight;
  syncing = false;
  dead = false;
  /** Strikes in place of the write after this many more. */
  fault?: { afterWrites: number; kind: 'kill' | 'diskFull' };
  private engine!: SyncEngine;
  private announceDeath = (): void => undefined;
  private readonly death = new Promise<void>((resolve) => (this.announceDeath = resolve));

  constructor(readonly phone: Phone) {}

  async launch(trueTime: () => number): Promise<this> {
    const { signedIn, locks } = this.phone;
    const values = this.values();
    const lock = locks && this.lockAmong(locks);
    const now = (): number => trueTime() + this.phone.clockErrorMs;
    const storage = { documents: values, records: values };
    this.store = (await openStore(signedIn.user, storage, now, lock)).store;
    const client = createClient('');
    client.defaults.adapter = (config) =>
      new Promise((resolve, reject) => {
        this.flight = {
          request: JSON.parse(config.data),
          land: (answer) => {
            this.flight = undefined;
            const response = answer && ({ ...answer, config } as AxiosResponse);
            if (response?.status === 200) resolve(response);
            else reject(new AxiosError('Failed', 'ERR_NETWORK', config, undefined, response));
          },
        };
      });
    this.engine = createSyncEngine({ store: this.store, client }, lock);
    return this;
  }

  startSync(): void {
    if (this.syncing) return;
    this.syncing = true;
    const finish = (): void => void (this.syncing = false);
    this.engine.sync().then(finish, finish);
  }

  kill(): void {
    this.dead = true;
    this.announceDeath();
  }

  private values(): KeyValues {
    const { disk } = this.phone;
    const change = async (apply: () => void): Promise<void> => {
      if (this.fault && this.fault.afterWrites-- === 0) {
        if (this.fault.kind === 'diskFull') throw new Error('The disk is full.');
        this.kill();
      }
      return this.dead ? NEVER : apply();
    };
    return {
      scan: async (prefix, onPage) => onPage([...disk].filter(([key]) => key.startsWith(prefix))),
      write: (pairs) => change(() => pairs.forEach(([key, value]) => disk.set(key, value))),
      remove: (keys) => change(() => keys.forEach((key) => disk.delete(key))),
    };
  }

  /** As in a browser, a closed tab gives up its locks. */
  private lockAmong(locks: Map<string, Promise<unknown>>): TabLock {
    return (name, job) => {
      const before = locks.get(name) ?? Promise.resolve();
      const result = before.then(() => (this.dead ? NEVER : job()));
      const released = Promise.race([result.catch(() => undefined), this.death]);
      locks.set(
        name,
        before.then(() => released),
      );
      return result;
    };
  }
}
