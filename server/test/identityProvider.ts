import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import Provider from 'oidc-provider';

/** A real OpenID Connect provider on loopback. An account's name is its address. */
export class LocalProvider {
  http = createServer();
  issuer = '';

  async listen(): Promise<Record<string, string>> {
    await once(this.http.listen(0, '127.0.0.1'), 'listening');
    this.issuer = `http://127.0.0.1:${(this.http.address() as AddressInfo).port}`;
    return {
      OIDC_ISSUER: this.issuer,
      OIDC_CLIENT_ID: 'swim',
      OIDC_CLIENT_SECRET: 'client-secret',
      OIDC_NAME: 'Club login',
    };
  }

  register(callbackUrl: string): void {
    const provider = new Provider(this.issuer, {
      clients: [
        { client_id: 'swim', client_secret: 'client-secret', redirect_uris: [callbackUrl] },
      ],
      claims: { email: ['email', 'email_verified'] },
      cookies: { keys: ['cookie-key'] },
      ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
      findAccount: (_context, email) => ({
        accountId: email,
        claims: () => ({ sub: email, email, email_verified: !email.startsWith('unverified') }),
      }),
    });
    this.http.on('request', provider.callback());
  }

  /** Goes through the provider's pages as a browser would, and returns where it is sent back to. */
  async logIn(url: string, email?: string): Promise<string> {
    const cookies = new Map();
    let form: URLSearchParams | undefined;
    while (url.startsWith(this.issuer)) {
      const response = await fetch(url, {
        redirect: 'manual',
        headers: { cookie: [...cookies.values()].join('; ') },
        ...(form && { method: 'POST', body: form }),
      });
      for (const [cookie = ''] of response.headers.getSetCookie().map((line) => line.split(';'))) {
        cookies.set(cookie.split('=')[0], cookie);
      }
      form = undefined;
      const prompt = /name="prompt" value="(\w+)"/.exec(await response.text())?.[1];
      if (!prompt) url = new URL(response.headers.get('location') ?? 'failed:', url).href;
      else if (email) form = new URLSearchParams({ prompt, login: email, password: 'any' });
      else url += '/abort';
    }
    return url;
  }
}
