import { parseArgs } from 'node:util';
import { fileTypeFromFile } from 'file-type';
import { unreadSheet } from '../recognition/dsr/answer.js';
import { createReaderPool, defaultThreads } from '../recognition/readerPool.js';

const USAGE = 'Usage: sales-audit read [--threads N] FILE...';
const MAX_THREADS = 32;
const UNREAD = {
  dsr: unreadSheet(),
  gatePass: { vin: null, chassisNo: null, gateOutAt: null, customerName: null },
};

async function jobFor(file) {
  const type = await fileTypeFromFile(file).catch(() => null);
  return type?.mime === 'application/pdf' ? 'gatePass' : 'dsr';
}

async function lineFor(pool, job, file) {
  try {
    const { result, ms } = await pool.run(job, { path: file });
    return { file, ms, ...result };
  } catch ({ code, message }) {
    return { file, ms: 0, ...UNREAD[job], error: { code, message } };
  }
}

/** Prints one JSON line for each photo or PDF, in the order given. */
export async function read(args) {
  const { values, positionals: files } = parseArgs({
    args,
    allowPositionals: true,
    options: { threads: { type: 'string' } },
  });
  const threads = Number(values.threads ?? defaultThreads());
  if (files.length === 0) throw new Error(`Name at least one file. ${USAGE}`);
  if (!Number.isInteger(threads) || threads < 1 || threads > MAX_THREADS) {
    throw new Error(`--threads takes a whole number from 1 to ${MAX_THREADS}. ${USAGE}`);
  }

  const pool = createReaderPool({ threads: Math.min(threads, files.length), maxQueue: files.length });
  try {
    const lines = [];
    for (const file of files) lines.push(lineFor(pool, await jobFor(file), file));
    for (const line of lines) process.stdout.write(`${JSON.stringify(await line)}\n`);
  } finally {
    await pool.close();
  }
}
