import type { Account, BoardRow, TipsReply, WeekReply } from '@swim/domain/api/replies';
import type { Purchase } from '@swim/domain/subscription';

import type { Client } from './client';

/** React Native uploads a file from its address; a browser has the file itself. */
export type PhotoFile = Blob | { uri: string; name: string; type: string };

/** A photo is slow to send on a pool's signal, and may then wait its turn to be read. */
const PHOTO_CALL = { timeout: 90_000 };

export async function reportPurchase(client: Client, plan: Purchase): Promise<Account> {
  return (await client.put<Account>('/account/plan', { plan })).data;
}

export async function requestTips(client: Client, swimmerId: string): Promise<TipsReply> {
  return (await client.post<TipsReply>('/ai/tips', { swimmerId })).data;
}

export async function requestWeek(
  client: Client,
  swimmerId: string,
  weekStart: string,
): Promise<WeekReply> {
  return (await client.post<WeekReply>('/plans/generate', { swimmerId, weekStart })).data;
}

export async function recognisePhoto(client: Client, photo: PhotoFile): Promise<BoardRow[]> {
  const form = new FormData();
  form.append('file', photo as Blob);
  const { url } = (await client.post<{ url: string }>('/media', form, PHOTO_CALL)).data;
  return (await client.post<{ rows: BoardRow[] }>('/ocr', { url }, PHOTO_CALL)).data.rows;
}
