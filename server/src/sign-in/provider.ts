import { emailField } from '@swim/domain/records/fields';
import * as oidc from 'openid-client';

import { digest } from '../secrets';
import type { OidcSettings } from '../settings';

const PATIENCE_S = 10;

/** What ties the provider's answer to the login that asked for it. */
interface Challenge {
  state: string;
  verifier: string;
}

export interface IdentityProvider {
  loginUrl(callbackUrl: string, challenge: Challenge): Promise<string>;
  /** Who signed in, or undefined when the provider does not vouch for an address. */
  verifiedEmail(calledUrl: URL, challenge: Challenge): Promise<string | undefined>;
}

const nonceOf = ({ verifier }: Challenge): string => digest(`nonce ${verifier}`);

export function connectProvider({
  issuer,
  clientId,
  clientSecret,
}: OidcSettings): IdentityProvider {
  // Found at first use, so that a provider which is down cannot keep the server from starting.
  let discovered: oidc.Configuration | undefined;
  async function configuration(): Promise<oidc.Configuration> {
    // The settings allow plain http on loopback only.
    const execute = issuer.startsWith('http:') ? [oidc.allowInsecureRequests] : [];
    const options = { execute, timeout: PATIENCE_S };
    discovered ??= await oidc.discovery(
      new URL(issuer),
      clientId,
      clientSecret,
      undefined,
      options,
    );
    return discovered;
  }

  return {
    async loginUrl(callbackUrl, challenge) {
      return oidc.buildAuthorizationUrl(await configuration(), {
        redirect_uri: callbackUrl,
        scope: 'openid email',
        state: challenge.state,
        nonce: nonceOf(challenge),
        code_challenge: await oidc.calculatePKCECodeChallenge(challenge.verifier),
        code_challenge_method: 'S256',
      }).href;
    },

    async verifiedEmail(calledUrl, challenge) {
      const config = await configuration();
      const tokens = await oidc.authorizationCodeGrant(config, calledUrl, {
        expectedState: challenge.state,
        expectedNonce: nonceOf(challenge),
        pkceCodeVerifier: challenge.verifier,
      });
      // Expecting a nonce makes the library insist on an ID token.
      const idToken = tokens.claims() as oidc.IDToken;
      const claims = idToken.email
        ? idToken
        : await oidc.fetchUserInfo(config, tokens.access_token, idToken.sub);
      return claims.email_verified === true ? emailField.safeParse(claims.email).data : undefined;
    },
  };
}
