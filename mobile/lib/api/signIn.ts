import type { CodeSent, SignedIn, SignInOptions, SocialLoginBegun } from '@swim/domain/api/replies';

import type { Client } from './client';

export async function requestCode(client: Client, email: string): Promise<CodeSent> {
  return (await client.post<CodeSent>('/auth/otp/request', { email })).data;
}

export async function verifyCode(client: Client, email: string, code: string): Promise<SignedIn> {
  return (await client.post<SignedIn>('/auth/otp/verify', { email, code })).data;
}

export async function getSignInOptions(client: Client): Promise<SignInOptions> {
  return (await client.get<SignInOptions>('/auth/options')).data;
}

export async function beginSocialLogin(
  client: Client,
  returnTo: string,
): Promise<SocialLoginBegun> {
  return (await client.post<SocialLoginBegun>('/auth/social', { returnTo })).data;
}

export async function finishSocialLogin(
  client: Client,
  secret: string,
  code: string,
): Promise<SignedIn> {
  return (await client.post<SignedIn>('/auth/social', { secret, code })).data;
}

export async function endToken(client: Client): Promise<void> {
  await client.post('/auth/sign-out', {});
}
