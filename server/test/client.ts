import type { Account, Share, SignedIn } from '@swim/domain/api/replies';
import type { ChangeResult, PulledChange, SyncReply } from '@swim/domain/api/sync';

import { newAddress } from '../../test/server';

export interface Reply<Body = unknown> {
  status: number;
  headers: Headers;
  body: Body;
}

/** A caller of the API over HTTP, with a cursor and a copy of what it has pulled. */
export class Client {
  cursor: string | null = null;
  held = new Map<string, PulledChange['record']>();
  sharedSwimmerIds: string[] = [];

  constructor(
    public url: string,
    public token?: string,
    public user?: Account,
  ) {}

  async call<Body>(
    method: string,
    path: string,
    body?: object,
    headers = {},
  ): Promise<Reply<Body>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  /** One request to /sync, whose reply is not taken in. */
  send(changes: object[], fields = {}): Promise<Reply<SyncReply>> {
    const sentAt = new Date().toISOString();
    return this.call('POST', '/sync', { cursor: this.cursor, sentAt, changes, ...fields });
  }

  async sync(changes: object[], fields = {}): Promise<SyncReply> {
    const { status, body } = await this.send(changes, fields);
    if (status !== 200) throw new Error(`/sync answered ${status}: ${JSON.stringify(body)}`);
    for (const { record } of body.changes) {
      if (record.deletedAt) this.held.delete(record.id);
      else this.held.set(record.id, record);
    }
    this.cursor = body.cursor;
    this.sharedSwimmerIds = body.sharedSwimmerIds;
    return body;
  }

  async push(...changes: object[]): Promise<ChangeResult[]> {
    return (await this.sync(changes)).results;
  }

  /** Pulls to the end, and returns the changes that came. */
  async pull(): Promise<PulledChange[]> {
    const { changes, more } = await this.sync([]);
    return more ? [...changes, ...(await this.pull())] : changes;
  }

  async heldIds(): Promise<string[]> {
    await this.pull();
    return [...this.held.keys()].sort();
  }

  anotherPhone(url = this.url): Client {
    return new Client(url, this.token, this.user);
  }

  async goPro(): Promise<this> {
    await this.call('PUT', '/account/plan', { plan: 'yearly' });
    return this;
  }

  /** Invites `viewer` to a swimmer, accepts for them, and returns the share. */
  async share({ record }: { record: { id: string } }, viewer: Client): Promise<Share> {
    const invitation = { swimmerId: record.id, viewerEmail: viewer.user?.email };
    const { body } = await this.call<Share>('POST', '/shares', invitation);
    return (await viewer.call<Share>('POST', `/shares/${body.id}/accept`)).body;
  }
}

/** Signs in by code. `codeFor` finds the code that the server printed or mailed. */
export async function signIn(
  url: string,
  codeFor: (email: string) => string | undefined | Promise<string>,
  email = newAddress(),
): Promise<Client> {
  const anyone = new Client(url);
  await anyone.call('POST', '/auth/otp/request', { email });
  const code = await codeFor(email);
  const { body } = await anyone.call<SignedIn>('POST', '/auth/otp/verify', { email, code });
  if (!body.token) throw new Error(`Sign-in failed: ${JSON.stringify(body)}`);
  return new Client(url, body.token, body.user);
}
