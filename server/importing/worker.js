import fs from 'node:fs/promises';
import { Refusal } from '../errors/refusal.js';
import { readRows } from './readRows.js';

export default async function read({ path, name, outlets }) {
  try {
    return await readRows(await fs.readFile(path), name, outlets);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // An error loses its class on the way to another thread.
    return { refusal: [error.status, error.code, error.message, error.extra] };
  }
}
