import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { ensureNetwork } from '../controllers/network.js';
import { openDatabase } from '../database/index.js';
import { inTransaction } from '../database/transaction.js';
import { openMediaStore } from './mediaStore.js';
import { createPasswords } from './passwords.js';
import { createTokens } from './tokens.js';

export const databaseFileIn = (folder) => join(folder, 'sales-audit.db');
export const mediaFolderIn = (folder) => join(folder, 'media');

/** Everything that use cases work with. Without a `dataFolder`, nothing outlives `close`. */
export async function openServices({ dataFolder, databaseUrl, reader, passwordCost, clock = Date.now }) {
  const folder = dataFolder ? resolve(dataFolder) : await fs.mkdtemp(join(tmpdir(), 'sales-audit-'));
  const mediaStore = await openMediaStore(mediaFolderIn(folder));
  const db = await openDatabase({ url: databaseUrl, file: dataFolder ? databaseFileIn(folder) : ':memory:' });
  const now = () => new Date(clock()).toISOString();
  const network = await inTransaction({ db, now: now() }, ensureNetwork);
  const passwords = createPasswords({ cost: passwordCost });

  return {
    db,
    reader,
    mediaStore,
    passwords,
    tokens: await createTokens(network.tokenSecret),

    /** What a use case gets: these services, who is acting, and when. */
    contextFor(user) {
      return { ...this, user, now: now() };
    },

    async close() {
      await Promise.all([db.destroy(), passwords.close(), reader.close()]);
      if (!dataFolder) await fs.rm(folder, { recursive: true, force: true });
    },
  };
}
