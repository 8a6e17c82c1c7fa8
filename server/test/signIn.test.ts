import { describe, expect, it } from 'vitest';

import { newAddress } from '../../test/server';
import { keepHouse } from '../src/db/housekeeping';
import { allowances, sessions, signInCodes } from '../src/db/schema';
import { serverForTests } from './testServer';

const server = serverForTests(async () => ({ PROXY_HOPS: '1', SIGN_INS_PER_IP_PER_HOUR: '60' }));

const request = (email, headers = {}) =>
  server.anyone.call('POST', '/auth/otp/request', { email }, headers);
const verify = (email, code) => server.anyone.call('POST', '/auth/otp/verify', { email, code });
const other = (code) => (code === '000000' ? '000001' : '000000');

async function codeSent() {
  const email = newAddress();
  await request(email);
  return [email, server.codeFor(email)];
}

describe('signing in by code', () => {
  it('prints the code, keeps it out of the reply, and ignores case and spaces', async () => {
    const first = await server.signIn('mia@example.org');
    expect((await request('  MIA@Example.org ')).body).toEqual({ delivery: 'terminal' });
    const code = server.codeFor('mia@example.org');
    const { body } = await verify('Mia@example.ORG', ` ${code.slice(0, 3)} ${code.slice(3)}`);
    expect(body.user).toEqual({ ...first.user, plan: 'free', trialUsed: false });
    expect(body.token).not.toBe(first.token);
  });

  it('takes a code as it is pasted', async () => {
    const [email, code] = await codeSent();
    const pasted = ` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`;
    expect((await verify(email, pasted)).status).toBe(200);
  });

  it('takes a code once, even from parallel requests', async () => {
    const [email, code] = await codeSent();
    const replies = await Promise.all([1, 2, 3].map(() => verify(email, code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries answers the right code with %i', async (tries, status) => {
    const [email, code] = await codeSent();
    await Promise.all(Array.from({ length: tries }, () => verify(email, other(code))));
    expect((await verify(email, code)).status).toBe(status);
  });

  it.each([
    [9, 200],
    [10, 400],
  ])('after %i minutes answers with %i', async (minutes, status) => {
    const [email, code] = await codeSent();
    server.aheadMs = minutes * 60_000;
    expect((await verify(email, code)).status).toBe(status);
  });

  it('names what is wrong with an address', async () => {
    for (const email of ['mia', 'a@b.org\r\nBcc: c@d.org', 7]) {
      expect((await request(email)).body.error.message).toMatch(/e-mail address/);
    }
  });

  it('stores neither codes nor tokens as they are', async () => {
    const [[, code], { token }] = [await codeSent(), await server.signIn()];
    const stored = JSON.stringify([
      await server.db.select().from(sessions),
      await server.db.select().from(signInCodes),
    ]);
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(`"${code}"`);
  });

  it('ends only the token that signs out', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.user.email);
    await phone.call('POST', '/auth/sign-out');
    expect((await phone.call('GET', '/account')).status).toBe(401);
    expect((await tablet.call('GET', '/account')).body).toEqual(phone.user);
  });

  it('offers no social login without a provider', async () => {
    expect((await server.anyone.call('GET', '/auth/options')).body).toEqual({});
    expect((await server.anyone.call('POST', '/auth/social', {})).body.error.code).toBe(
      'social_off',
    );
  });
});

describe('limits', () => {
  it('allow an address five unused codes an hour, and any number of used ones', async () => {
    const email = newAddress();
    for (let count = 0; count < 7; count++) await server.signIn(email);
    for (let count = 0; count < 5; count++) expect((await request(email)).status).toBe(200);
    const refused = await request(email);
    expect([refused.status, refused.body.error.code]).toEqual([429, 'too_many_codes']);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(3000);
    server.aheadMs = 3_600_000;
    expect((await request(email)).status).toBe(200);
  });

  it('count each network by the address that the proxy saw', async () => {
    const from = (chain) => request(newAddress(), { 'x-forwarded-for': chain });
    for (let count = 0; count < 60; count++) expect((await from('192.0.2.1')).status).toBe(200);
    expect((await from('192.0.2.9, 192.0.2.1')).body.error.code).toBe('too_many_sign_ins');
    expect((await from('192.0.2.2')).status).toBe(200);
  });

  it('are swept away once they have expired, and not before', async () => {
    const [email, code] = await codeSent();
    await keepHouse(server.running.database, Date.now());
    expect((await verify(email, code)).status).toBe(200);
    await keepHouse(server.running.database, Date.now() + 86_400_000);
    expect([await server.db.$count(allowances), await server.db.$count(signInCodes)]).toEqual([
      0, 0,
    ]);
  });
});
