import type { BoardRow } from '@swim/domain/api/replies';

import { loadModels } from './models';
import { decodePhoto } from './picture';
import { readBoard } from './readBoard';

export type WorkerReply = BoardRow[] | 'damaged';

const models = loadModels();

async function answer(image: Buffer): Promise<WorkerReply> {
  const photo = await decodePhoto(image).catch(() => undefined);
  return photo ? readBoard(await models, photo) : 'damaged';
}

// Any other failure ends the process, and the next photo gets a fresh one.
process.on('message', async (image: Buffer) => process.send?.(await answer(image)));
process.on('disconnect', () => process.exit());
