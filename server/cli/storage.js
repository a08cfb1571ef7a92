import { existsSync } from 'node:fs';
import { databaseFileIn } from '../services/index.js';

export const storageOptions = { data: { type: 'string' } };

/** Where records are kept: media in the data folder, and the database there too unless DATABASE_URL names one. */
export const storageFrom = ({ data = 'data' }) => ({
  dataFolder: data,
  databaseUrl: process.env.DATABASE_URL,
});

/** The database of a storage in use. Opening a mistyped folder would quietly make an empty one. */
export function existingDatabase({ dataFolder, databaseUrl }) {
  const file = databaseFileIn(dataFolder);
  if (databaseUrl || existsSync(file)) return { url: databaseUrl, file };
  throw new Error(`There is no database in ${dataFolder}. Name the data folder with --data`);
}
