import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { LocalProvider } from './identityProvider';
import { serverForTests } from './testServer';

const provider = new LocalProvider();
const server = serverForTests(() => provider.listen());
beforeAll(() => provider.register(`${server.url}/auth/social/callback`));
afterAll(() => provider.http.close());

const social = (body) => server.anyone.call('POST', '/auth/social', body);
const visit = (url) => fetch(url, { redirect: 'manual' });

async function browse(email, returnTo = undefined) {
  const { url, secret } = (await social({ returnTo })).body;
  const callback = await provider.logIn(url, email);
  const back = (await visit(callback)).headers.get('location');
  return { secret, callback, back, code: new URL(back).searchParams.get('code') };
}

it('names the provider', async () => {
  expect((await server.anyone.call('GET', '/auth/options')).body).toEqual({
    socialProvider: 'Club login',
  });
});

it('opens the same account as a code does, once', async () => {
  const byCode = await server.signIn('coach@example.org');
  const { secret, code, back, callback } = await browse('Coach@Example.org');
  expect(back).toBe(`swimmeettiming://sign-in?code=${code}`);
  expect((await social({ secret, code })).body).toEqual({
    token: expect.any(String),
    user: byCode.user,
  });
  expect((await social({ secret, code })).status).toBe(400);
  expect((await visit(callback)).status).toBe(400);
});

it('can be finished only by the app that began it, on the device that logged in', async () => {
  const [mine, theirs] = [await browse('a@example.org'), await browse('b@example.org')];
  for (const half of [
    { code: mine.code },
    { secret: mine.secret },
    { secret: theirs.secret, code: mine.code },
  ]) {
    expect((await social(half)).body.error.code).toBe('social_expired');
  }
  expect((await social({ secret: mine.secret, code: mine.code })).body.user.email).toBe(
    'a@example.org',
  );
});

it('expires after ten minutes', async () => {
  const { secret, code } = await browse('a@example.org');
  server.aheadMs = 600_000;
  expect((await social({ secret, code })).status).toBe(400);
});

it('tells the app of an unverified address, a cancelled login and a refused code', async () => {
  expect((await browse('unverified@example.org')).back).toMatch(/\?error=unverified_email$/);
  expect((await browse(undefined)).back).toMatch(/\?error=cancelled$/);

  const log = vi.spyOn(console, 'error').mockImplementation(() => {});
  const callback = new URL(await provider.logIn((await social({})).body.url, 'a@example.org'));
  callback.searchParams.set('code', 'not-the-code');
  expect((await visit(callback)).headers.get('location')).toMatch(/\?error=provider_failed$/);
  expect(log.mock.calls.join()).not.toMatch(/client-secret|not-the-code/);
  log.mockRestore();
});

it("returns to the app or the server's own page, and nowhere else", async () => {
  const { back, code } = await browse('a@example.org', server.url);
  expect(back).toBe(`${server.url}/?code=${code}`);
  for (const returnTo of [
    'https://example.org/',
    `${server.url}@example.org`,
    'otherapp://sign-in',
    '//example.org',
  ]) {
    expect((await social({ returnTo })).body.error.code).toBe('bad_return');
  }
});
