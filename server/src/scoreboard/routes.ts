import multipart from '@fastify/multipart';
import type { BoardRow } from '@swim/domain/api/replies';
import { ocrRequest, PHOTO_LIMIT_BYTES } from '@swim/domain/api/requests';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { requirePro } from '../account/plan';
import type { Context } from '../context';
import { readBody, Refused } from '../http/refusal';
import { discardPhoto, findPhoto, keepPhoto } from './photos';
import { createRecogniser, DamagedPhoto, imageProblem, RecogniserBusy } from './recognition';
import { FIXED_RECOGNISER } from './standIn';

/** Room for the multipart headers around a photo of the largest size. */
const FORM_OVERHEAD_BYTES = 16 * 1024;

const tooLarge = (): Refused =>
  new Refused(
    413,
    'too_large',
    `That photo is over the limit of ${PHOTO_LIMIT_BYTES / 2 ** 20} MB.`,
  );

async function uploadOf(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > PHOTO_LIMIT_BYTES + FORM_OVERHEAD_BYTES)
    throw tooLarge();
  const part = await request.file().catch(() => undefined);
  const image = await part?.toBuffer().catch(() => undefined);
  // toBuffer does not always fail on a file that was cut off at the limit.
  if (part?.file.truncated) throw tooLarge();
  if (image) return image;
  throw new Refused(400, 'invalid_request', 'Send the photo as multipart, in the field "file".');
}

export async function scoreboardRoutes(app: FastifyInstance, context: Context): Promise<void> {
  const recogniser = context.settings.standIn ? FIXED_RECOGNISER : createRecogniser();
  app.addHook('preClose', () => recogniser.close());
  app.addHook('onRequest', async ({ user }) => requirePro(user, context.now()));
  await app.register(multipart, {
    limits: { fileSize: PHOTO_LIMIT_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });

  app.post('/media', async (request): Promise<{ url: string }> => {
    const image = await uploadOf(request);
    const problem = await imageProblem(image);
    if (problem) throw new Refused(415, 'bad_photo', problem);
    return { url: await keepPhoto(context, request.user.id, image) };
  });

  app.post('/ocr', async (request): Promise<{ rows: BoardRow[] }> => {
    const photo = await findPhoto(context, request.user.id, readBody(ocrRequest, request).url);
    const rows = await recogniser.read(photo.image).catch(async (error: unknown) => {
      // Not looked at yet, so it stays for the next try.
      if (error instanceof RecogniserBusy) throw new Refused(503, 'busy', error.message);
      await discardPhoto(context, photo.id);
      throw error instanceof DamagedPhoto ? new Refused(415, 'bad_photo', error.message) : error;
    });
    await discardPhoto(context, photo.id);
    return { rows };
  });
}
