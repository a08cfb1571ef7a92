import fs from 'node:fs/promises';
import { Kysely, Migrator } from 'kysely';

const MIGRATIONS = new URL('migrations/', import.meta.url);

async function getMigrations() {
  const files = await fs.readdir(MIGRATIONS);
  const load = async (file) => [file.replace(/\.js$/, ''), await import(new URL(file, MIGRATIONS))];
  return Object.fromEntries(await Promise.all(files.map(load)));
}

/** Opens PostgreSQL at `url`, or else the SQLite `file`, and brings it up to date. */
export async function openDatabase({ url, file }) {
  const dialect = url
    ? (await import('./postgres.js')).postgresDialect(url)
    : (await import('./sqlite.js')).sqliteDialect(file);
  const db = new Kysely({ dialect });
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
