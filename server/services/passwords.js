import { randomBytes } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

export const newPassword = () => randomBytes(8).toString('hex');

/** Hashes in worker threads, since bcrypt on the main one would stall every other call. */
export function createPasswords({ cost = 10 } = {}) {
  const filename = new URL('passwordWorker.js', import.meta.url).href;
  const maxThreads = Math.min(availableParallelism(), 8);
  const pool = new Piscina({ filename, minThreads: 0, maxThreads, idleTimeout: 60_000 });
  // Checked in place of an unknown account's, so that the time taken does not tell which accounts exist.
  const nobodysHash = `$2b$${String(cost).padStart(2, '0')}$${'.'.repeat(53)}`;

  return {
    hash: (password) => pool.run({ password, cost }, { name: 'hash' }),
    matches: (password, passwordHash = nobodysHash) =>
      pool.run({ password, passwordHash }, { name: 'matches' }),
    close: () => pool.destroy(),
  };
}
