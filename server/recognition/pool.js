import { Piscina } from 'piscina';
import { ReadError } from './errors.js';

/**
 * Worker threads that start on first use. Jobs carry paths, not bytes, so a full queue costs no memory.
 * A job's time limit runs from the moment its worker takes it; piscina replaces a worker that is aborted or dies.
 */
export function createPool({ filename, threads, maxQueue, timeoutMs }) {
  const running = new Map();
  const waiting = [];
  let workers = null;
  let lastId = 0;

  function start() {
    const pool = new Piscina({ filename, minThreads: threads, maxThreads: threads, atomics: 'disabled' });
    pool.on('message', ({ started }) => running.get(started)?.());
    // A worker that dies while idle has no job to fail, and is replaced.
    pool.on('error', () => {});
    return pool;
  }

  async function run(name, job) {
    if (running.size >= threads + maxQueue) throw new ReadError('busy');
    workers ??= start();
    const id = ++lastId;
    const abort = new AbortController();
    let timer;
    running.set(id, () => {
      timer = setTimeout(() => abort.abort(), timeoutMs);
    });
    // Piscina shuffles waiting jobs that can be aborted, so they take their turn here.
    const pool = workers;
    if (running.size > threads) await new Promise((resolve) => waiting.push(resolve));
    try {
      return await pool.run({ id, ...job }, { name, signal: abort.signal });
    } catch (cause) {
      throw new ReadError('failed', { cause });
    } finally {
      clearTimeout(timer);
      running.delete(id);
      waiting.shift()?.();
    }
  }

  return {
    /** Resolves to `{ result, ms }`, where `ms` leaves out the wait in the queue. */
    async run(name, job) {
      const { refusal, ...outcome } = await run(name, job);
      if (refusal) throw new ReadError(refusal.code, { message: refusal.message });
      return outcome;
    },
    async close() {
      const closing = workers;
      workers = null;
      await closing?.close({ force: true });
    },
  };
}
