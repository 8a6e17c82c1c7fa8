import type { Account } from '@swim/domain/api/replies';
import type { Purchase } from '@swim/domain/subscription';

import type { Client } from './client';

export async function reportPurchase(client: Client, plan: Purchase): Promise<Account> {
  return (await client.put<Account>('/account/plan', { plan })).data;
}

export async function fetchPlan(client: Client): Promise<Account> {
  return (await client.get<Account>('/account')).data;
}
