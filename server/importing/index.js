import { Piscina } from 'piscina';
import { errors } from '../errors/index.js';
import { Refusal } from '../errors/refusal.js';

/** One file at a time, in a thread that exists only while files are coming. */
const pool = new Piscina({
  filename: new URL('worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 30_000,
  resourceLimits: { maxOldGenerationSizeMb: 256 },
});

/** `readRows` for an uploaded file, away from the thread that answers calls. */
export async function readUpload({ path }, name, outlets) {
  const { refusal, ...read } = await pool.run({ path, name, outlets }).catch((error) => {
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? errors.sheetTooLarge() : error;
  });
  if (refusal) throw new Refusal(...refusal);
  return read;
}
