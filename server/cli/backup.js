import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { sql } from 'kysely';
import { copyRecords } from '../database/copy.js';
import { isPostgres } from '../database/dialect.js';
import { connectDatabase, openDatabase, versionOf } from '../database/index.js';
import { databaseFileIn, mediaFolderIn } from '../services/index.js';
import { keptFilesIn } from '../services/mediaStore.js';
import { existingDatabase, storageFrom, storageOptions } from './storage.js';

async function snapshot(db, file) {
  if (!isPostgres(db)) return sql`vacuum into ${file}`.execute(db);
  const copy = await openDatabase({ file, version: await versionOf(db) });
  await copyRecords(db, copy).finally(() => copy.destroy());
}

/** Writes a data folder that `serve --data` opens. The server may go on running. */
export async function backup(args) {
  const { values, positionals } = parseArgs({ args, options: storageOptions, allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Usage: sales-audit backup [--data DIR] NEW_DIR');
  const [target] = positionals;
  const storage = storageFrom(values);
  const source = existingDatabase(storage);
  const files = keptFilesIn(mediaFolderIn(storage.dataFolder));
  if (!existsSync(files)) {
    throw new Error(`There is no media in ${storage.dataFolder}. Name the data folder with --data`);
  }
  await fs.mkdir(target, { recursive: true, mode: 0o700 });
  if ((await fs.readdir(target)).length > 0) throw new Error(`${target} is not empty. Name a new folder`);

  // Files are stored before any record names them, so those copied after the snapshot cover it.
  // The database gets its real name last, so that a backup cut short cannot pass for a whole one.
  const unfinished = `${databaseFileIn(target)}.unfinished`;
  const db = await connectDatabase(source);
  await snapshot(db, unfinished).finally(() => db.destroy());
  await fs.cp(files, keptFilesIn(mediaFolderIn(target)), { recursive: true });
  await fs.rename(unfinished, databaseFileIn(target));
  console.log(`Backed up to ${target}`);
}
