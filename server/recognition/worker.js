import { readFile, stat } from 'node:fs/promises';
import { readDsr } from './dsr/index.js';
import { ReadError } from './errors.js';
import { asJob } from './job.js';
import { readLines } from './ocr/index.js';

const MAX_BYTES = 15 * 1024 * 1024;

async function load(path) {
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile()) throw new ReadError('unreadable', { message: 'There is no such file.' });
  if (stats.size > MAX_BYTES) {
    throw new ReadError('too_large', { message: 'This file is too large. The limit is 15 MB.' });
  }
  return readFile(path);
}

export const dsr = asJob(async ({ path, wordings }) => readDsr(await load(path), { wordings }));

export const gatePass = asJob(async ({ path, timeZone }) => {
  const bytes = await load(path);
  const { readGatePass } = await import('./gatepass/index.js');
  return readGatePass(bytes, { timeZone, readLines });
});

// Piscina loads a worker's default export when the thread starts.
export default dsr;
