import type { Share, ShareList } from '@swim/domain/api/replies';

import type { Client } from './client';

export async function getShares(client: Client): Promise<Share[]> {
  return (await client.get<ShareList>('/shares')).data.shares;
}

export async function postShare(
  client: Client,
  swimmerId: string,
  viewerEmail: string,
): Promise<Share> {
  return (await client.post<Share>('/shares', { swimmerId, viewerEmail })).data;
}

/** The viewer accepts or declines, and the owner revokes. */
export type ShareMove = 'accept' | 'decline' | 'revoke';

export async function moveShare(client: Client, id: string, move: ShareMove): Promise<Share> {
  const reply = await (move === 'revoke'
    ? client.delete<Share>(`/shares/${id}`)
    : client.post<Share>(`/shares/${id}/${move}`, {}));
  return reply.data;
}
