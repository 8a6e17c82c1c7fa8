import type { SyncReply, SyncRequest } from '@swim/domain/api/sync';

import type { Client } from './client';

export async function postSync(client: Client, request: SyncRequest): Promise<SyncReply> {
  return (await client.post<SyncReply>('/sync', request)).data;
}
