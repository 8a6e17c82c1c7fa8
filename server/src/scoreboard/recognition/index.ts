import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

import type { BoardRow } from '@swim/domain/api/replies';

import type { WorkerReply } from './worker';

export { imageProblem } from './imageProblem';

export interface Recogniser {
  read(image: Buffer): Promise<BoardRow[]>;
  close(): Promise<void>;
}

/** Too many photos are waiting already. */
export class RecogniserBusy extends Error {
  constructor() {
    super('The server is busy reading other photos. Try again in a minute.');
  }
}

/** The file has a photo's header, but its pixels cannot be decoded. */
export class DamagedPhoto extends Error {
  constructor() {
    super('That photo is damaged. Take it again.');
  }
}

/** A process, not a thread: a crash in a native image decoder must not take the server with it. */
function startWorker(): ChildProcess {
  const fromSource = import.meta.url.endsWith('.ts');
  const execArgv = fromSource
    ? ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href]
    : [];
  const file = new URL(fromSource ? 'worker.ts' : 'worker.js', import.meta.url);
  return fork(file, { execArgv, serialization: 'advanced' });
}

async function ask(worker: ChildProcess, image: Buffer, limitMs: number): Promise<WorkerReply> {
  const settled = new AbortController();
  const timer = setTimeout(() => settled.abort(), limitMs);
  const { signal } = settled;
  try {
    // Without a callback, a worker that dies mid-message raises an error that nothing catches.
    worker.send(image, () => undefined);
    const [reply] = await Promise.race([
      once(worker, 'message', { signal }),
      once(worker, 'exit', { signal }).then(() => {
        throw new Error('Recognition stopped before the photo was read.');
      }),
    ]);
    return reply as WorkerReply;
  } catch (error) {
    throw signal.aborted ? new Error('Reading the photo took too long.') : error;
  } finally {
    clearTimeout(timer);
    settled.abort();
  }
}

/** Reads one photo at a time in a worker, which starts on first use and ends when idle. */
export function createRecogniser({
  mostPhotos = 4,
  timeLimitMs = 60_000,
  idleMs = 120_000,
} = {}): Recogniser {
  let worker: ChildProcess | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let queue: Promise<unknown> = Promise.resolve();
  let photos = 0;
  let closed = false;

  async function stopWorker(): Promise<void> {
    const stopping = worker;
    worker = undefined;
    if (stopping?.kill('SIGKILL')) await once(stopping, 'exit');
  }

  async function readNow(image: Buffer): Promise<BoardRow[]> {
    if (closed) throw new Error('The recogniser is closed.');
    clearTimeout(idleTimer);
    if (!worker?.connected) worker = startWorker();
    const reply = await ask(worker, image, timeLimitMs).catch(async (error: unknown) => {
      await stopWorker();
      throw error;
    });
    idleTimer = setTimeout(() => void stopWorker(), idleMs).unref();
    if (reply === 'damaged') throw new DamagedPhoto();
    return reply;
  }

  return {
    async read(image) {
      if (photos >= mostPhotos) throw new RecogniserBusy();
      photos += 1;
      const rows = queue.then(() => readNow(image)).finally(() => (photos -= 1));
      queue = rows.catch(() => undefined);
      return rows;
    },
    async close() {
      closed = true;
      clearTimeout(idleTimer);
      await stopWorker();
      await queue;
    },
  };
}
