import { availableParallelism } from 'node:os';
import { createPool } from './pool.js';

/** Leaves a core for the rest of the server, and bounds memory on large machines. */
export const defaultThreads = () => Math.max(1, Math.min(2, availableParallelism() - 1));

/** The pool whose jobs are `dsr` and `gatePass` (see worker.js). */
export function createReaderPool({ threads = defaultThreads(), maxQueue = 64, timeoutMs = 60_000 } = {}) {
  return createPool({ filename: new URL('./worker.js', import.meta.url).href, threads, maxQueue, timeoutMs });
}
