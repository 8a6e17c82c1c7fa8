import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { readSettings } from '../src/settings';
import { PACKAGE_ROOT } from './serverProcess';
import { serverForTests } from './testServer';

const BUNDLE = `_expo/index-${'0a'.repeat(16)}.js`;
let webDir;
const server = serverForTests(async () => {
  webDir = await mkdtemp(join(tmpdir(), 'swim-web-'));
  await mkdir(join(webDir, '_expo'));
  await writeFile(join(webDir, 'index.html'), '<title>Swim</title>');
  await writeFile(join(webDir, BUNDLE), 'swim();'.repeat(1000));
  return { WEB_DIR: webDir };
});
afterAll(() => rm(webDir, { recursive: true }));

describe('the web build', () => {
  it('has a page that is always checked, and hashed files that are compressed and kept', async () => {
    const page = await fetch(`${server.url}/?code=x`);
    expect([await page.text(), page.headers.get('cache-control')]).toEqual([
      '<title>Swim</title>',
      'no-cache',
    ]);
    expect(page.headers.get('content-security-policy')).toMatch(
      /^default-src 'self';(?!.*upgrade)/,
    );
    const bundle = await fetch(`${server.url}/${BUNDLE}`);
    expect(await bundle.text()).toHaveLength(7000);
    expect(bundle.headers.get('cache-control')).toContain('immutable');
    expect(bundle.headers.get('content-encoding')).toBe('gzip');
  });

  it('leaves API replies uncached', async () => {
    expect((await fetch(`${server.url}/health`)).headers.get('cache-control')).toBe('no-store');
  });
});

describe('bad requests', () => {
  const JSON_TYPE = 'application/json';
  it.each([
    ['GET', '/nothing', undefined, undefined, 404],
    ['GET', '/%zz', undefined, undefined, 400],
    ['POST', '/auth/otp/request', JSON_TYPE, '{"email":', 400],
    ['POST', '/auth/otp/request', JSON_TYPE, '', 400],
    ['POST', '/auth/otp/request', JSON_TYPE, '[]', 400],
    ['POST', '/auth/otp/request', 'text/plain', 'hello', 415],
    ['POST', '/auth/otp/request', JSON_TYPE, ' '.repeat(20_000), 413],
    ['POST', '/shares/%00/accept', undefined, undefined, 404],
    ['POST', '/media', JSON_TYPE, '{}', 400],
    ['POST', '/media', 'multipart/form-data; boundary=x', '--x\r\ncut short', 400],
  ])('%#: %s %s gets an error in the usual form', async (method, path, type, body, status) => {
    const { token } = await server.signInPro();
    const headers = { authorization: `Bearer ${token}`, ...(type && { 'content-type': type }) };
    const response = await fetch(server.url + path, { method, headers, body });
    expect(response.status).toBe(status);
    expect(await response.json()).toEqual({
      error: { code: expect.any(String), message: expect.any(String) },
    });
  });

  it.each([JSON_TYPE, 'application/x-www-form-urlencoded'])(
    'do not include an empty %s body',
    async (type) => {
      const client = await server.signIn();
      expect(
        (await client.call('POST', '/auth/sign-out', undefined, { 'content-type': type })).status,
      ).toBe(200);
    },
  );
});

describe('settings', () => {
  it('default to loopback and the real features, and take blank as unset', () => {
    expect(readSettings({ PORT: '', SMTP_URL: ' ' }, PACKAGE_ROOT)).toMatchObject({
      host: '127.0.0.1',
      port: 8080,
      smtpUrl: undefined,
      standIn: false,
    });
  });

  it.each([
    [{ PORT: 'eighty' }, /^PORT must be a whole number/],
    [{ SMTP_URL: 'mail.example.org' }, /^SMTP_URL must be/],
    [{ DATABASE_URL: 'mysql://db' }, /^DATABASE_URL must be/],
    [{ OIDC_ISSUER: 'https://id.example.org' }, /OIDC_CLIENT_ID/],
    [{ OIDC_ISSUER: 'http://id.example.org', OIDC_CLIENT_ID: 'swim' }, /https/],
  ])('name what is wrong with %j', (env, message) => {
    expect(() => readSettings(env, PACKAGE_ROOT)).toThrow(message);
  });
});
