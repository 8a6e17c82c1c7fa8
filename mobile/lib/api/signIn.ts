import type { CodeSent, SignedIn } from '@swim/domain/api/replies';

import type { Client } from './client';

export async function requestCode(client: Client, email: string): Promise<CodeSent> {
  return (await client.post<CodeSent>('/auth/otp/request', { email })).data;
}

export async function verifyCode(client: Client, email: string, code: string): Promise<SignedIn> {
  return (await client.post<SignedIn>('/auth/otp/verify', { email, code })).data;
}

export async function endToken(client: Client): Promise<void> {
  await client.post('/auth/sign-out', {});
}
