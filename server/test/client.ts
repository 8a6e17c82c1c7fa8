import { randomUUID } from 'node:crypto';

export const newAddress = () => `${randomUUID()}@example.org`;

/** A caller of the API over HTTP, with a cursor and a copy of what it has pulled. */
export class Client {
  cursor = null;
  held = new Map();
  sharedSwimmerIds = [];

  constructor(
    public url,
    public token = undefined,
    public user = undefined,
  ) {}

  async call(method, path, body = undefined, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  /** One request to /sync, whose reply is not taken in. */
  send(changes, fields = {}) {
    const sentAt = new Date().toISOString();
    return this.call('POST', '/sync', { cursor: this.cursor, sentAt, changes, ...fields });
  }

  async sync(changes, fields = {}) {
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

  async push(...changes) {
    return (await this.sync(changes)).results;
  }

  /** Pulls to the end, and returns the changes that came. */
  async pull() {
    const { changes, more } = await this.sync([]);
    return more ? [...changes, ...(await this.pull())] : changes;
  }

  async heldIds() {
    await this.pull();
    return [...this.held.keys()].sort();
  }

  anotherPhone(url = this.url) {
    return new Client(url, this.token, this.user);
  }

  async goPro() {
    await this.call('PUT', '/account/plan', { plan: 'yearly' });
    return this;
  }

  /** Invites `viewer` to a swimmer, accepts for them, and returns the share. */
  async share({ record }, viewer) {
    const invitation = { swimmerId: record.id, viewerEmail: viewer.user.email };
    const { body } = await this.call('POST', '/shares', invitation);
    return (await viewer.call('POST', `/shares/${body.id}/accept`)).body;
  }
}

/** Signs in by code. `codeFor` finds the code that the server printed or mailed. */
export async function signIn(url, codeFor, email = newAddress()) {
  const anyone = new Client(url);
  await anyone.call('POST', '/auth/otp/request', { email });
  const code = await codeFor(email);
  const { body } = await anyone.call('POST', '/auth/otp/verify', { email, code });
  if (!body.token) throw new Error(`Sign-in failed: ${JSON.stringify(body)}`);
  return new Client(url, body.token, body.user);
}

export const printedCode = (lines, email) =>
  lines.findLast((line) => line.startsWith(`Sign-in code for ${email}: `))?.slice(-6);
