import fs from 'node:fs/promises';
import { Kysely, Migrator } from 'kysely';

const MIGRATIONS = new URL('migrations/', import.meta.url);

async function getMigrations() {
  const files = await fs.readdir(MIGRATIONS);
  const load = async (file) => [file.replace(/\.js$/, ''), await import(new URL(file, MIGRATIONS))];
  return Object.fromEntries(await Promise.all(files.map(load)));
}

const migratorOf = (db) => new Migrator({ db, provider: { getMigrations } });

/** PostgreSQL at `url`, or else the SQLite `file`, just as it stands. */
export async function connectDatabase({ url, file }) {
  const dialect = url
    ? (await import('./postgres.js')).postgresDialect(url)
    : (await import('./sqlite.js')).sqliteDialect(file);
  return new Kysely({ dialect });
}

/** The name of the last migration that a database has had, if any. */
export const versionOf = async (db) =>
  (await migratorOf(db).getMigrations()).findLast(({ executedAt }) => executedAt)?.name;

/** Connects, and migrates to `version` or else the latest. */
export async function openDatabase({ version, ...place }) {
  const db = await connectDatabase(place);
  const { error } = await (version ? migratorOf(db).migrateTo(version) : migratorOf(db).migrateToLatest());
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
