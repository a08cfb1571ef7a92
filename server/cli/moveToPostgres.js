import fs from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { copyRecords } from '../database/copy.js';
import { openDatabase } from '../database/index.js';
import { runStatements } from '../database/schema.js';
import { theNetwork } from '../models/network.js';
import { existingDatabase, storageFrom, storageOptions } from './storage.js';

/** SQLite leaves write-ahead mode only for its sole user, which proves that no server is writing to it. */
const takeSoleUse = (sqlite) =>
  runStatements(sqlite, 'pragma journal_mode = delete').catch((error) => {
    throw error.code === 'SQLITE_BUSY' ? new Error('Stop the server first') : error;
  });

/** Copies a data folder's database into the empty PostgreSQL database at DATABASE_URL. */
export async function moveToPostgres(args) {
  const { dataFolder, databaseUrl } = storageFrom(parseArgs({ args, options: storageOptions }).values);
  if (!databaseUrl) throw new Error('Set DATABASE_URL to an empty PostgreSQL database');
  const { file } = existingDatabase({ dataFolder });
  const [sqlite, postgres] = [await openDatabase({ file }), await openDatabase({ url: databaseUrl })];
  try {
    if (await theNetwork({ db: postgres })) throw new Error('That PostgreSQL database is already in use');
    await takeSoleUse(sqlite);
    await copyRecords(sqlite, postgres);
  } finally {
    await Promise.all([sqlite.destroy(), postgres.destroy()]);
  }
  // Otherwise a server started without DATABASE_URL would carry on from the stale copy.
  await fs.rename(file, `${file}.moved`);
  console.log(`Moved. Serve with this DATABASE_URL and --data ${dataFolder}, which still holds the media.`);
}
