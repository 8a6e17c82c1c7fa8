import type { Account } from '@swim/domain/api/replies';

import type { Client } from './client';

export async function getAccount(client: Client): Promise<Account> {
  return (await client.get<Account>('/account')).data;
}

export async function deleteAccount(client: Client): Promise<void> {
  await client.delete('/account');
}
