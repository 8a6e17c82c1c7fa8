import childProcess from 'node:child_process';
import { once } from 'node:events';

import sharp from 'sharp';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { drawBoard } from '../../../test/drawBoard';
import { createRecogniser, DamagedPhoto, imageProblem, RecogniserBusy } from '.';

// Real workers, watched so that a test can end one.
const fork = vi.hoisted(() => vi.fn());
vi.mock('node:child_process', async (original) => ({ ...(await original()), fork }));
fork.mockImplementation(childProcess.fork);
const latestWorker = () => fork.mock.results.at(-1).value;

const ROWS = [
  { lane: 3, name: 'Ava Khan', timeMs: 66_840 },
  { lane: 4, name: 'Mia Rossi', timeMs: 59_320 },
  { lane: 5, name: 'Zoe Turner', timeMs: null },
  { lane: 6, name: 'Nora Walsh', timeMs: 62_070 },
];
const board = await drawBoard(ROWS);
const plain = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'grey' } });
const blank = await plain(320, 240).png().toBuffer();

describe('reading a photo', () => {
  const recogniser = createRecogniser();
  afterAll(() => recogniser.close());

  it.each([
    ['upright', (photo) => photo],
    ['turned by its EXIF tag', (photo) => photo.rotate(270).withMetadata({ orientation: 6 })],
    ['on its side and tilted', (photo) => photo.rotate(98, { background: 'grey' })],
    ['in grey with transparency', (photo) => photo.toColourspace('b-w').ensureAlpha().png()],
  ])('reads a board %s', async (_, change) => {
    expect(await recogniser.read(await change(sharp(board)).toBuffer())).toEqual(ROWS);
  });

  it('names a damaged photo, and reads the next', async () => {
    await expect(recogniser.read(board.subarray(0, 4000))).rejects.toThrow(DamagedPhoto);
    expect(await recogniser.read(blank)).toEqual([]);
  });

  it('starts a new worker after a crash', async () => {
    const lost = recogniser.read(board);
    setImmediate(() => latestWorker().kill('SIGKILL'));
    await expect(lost).rejects.toThrow('stopped');
    expect(await recogniser.read(blank)).toEqual([]);
  });
});

describe('limits', () => {
  function recogniserWith(limits) {
    const recogniser = createRecogniser(limits);
    onTestFinished(() => recogniser.close());
    return recogniser;
  }

  it('refuses a photo when the queue is full, and ends the worker when idle', async () => {
    const recogniser = recogniserWith({ mostPhotos: 1, idleMs: 50 });
    const first = recogniser.read(blank);
    await expect(recogniser.read(blank)).rejects.toThrow(RecogniserBusy);
    expect(await first).toEqual([]);
    await once(latestWorker(), 'exit');
    expect(await recogniser.read(blank)).toEqual([]);
  });

  it('ends a worker that takes too long', async () => {
    await expect(recogniserWith({ timeLimitMs: 20 }).read(board)).rejects.toThrow('too long');
    expect(latestWorker().signalCode).toBe('SIGKILL');
  });
});

describe('imageProblem', () => {
  it('accepts a photo', async () => {
    expect(await imageProblem(board)).toBeUndefined();
  });

  it.each([
    ['nothing', async () => Buffer.alloc(0), 'not a photo'],
    ['text', async () => Buffer.from('lane 4, 34.90'), 'not a photo'],
    ['SVG', async () => Buffer.from('<svg width="99" height="99"></svg>'), 'not a photo'],
    ['TIFF', () => plain(99, 99).tiff().toBuffer(), 'TIFF pictures cannot be read'],
    ['too many pixels', () => plain(9000, 8000).png().toBuffer(), '64 megapixels'],
    ['too few pixels', () => plain(900, 9).png().toBuffer(), 'too small'],
  ])('refuses %s', async (_, file, cause) => {
    expect(await imageProblem(await file())).toContain(cause);
  });
});
