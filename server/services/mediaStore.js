import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';

const ABANDONED_AFTER_MS = 24 * 3600_000;

async function flush(path) {
  const handle = await fs.open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Other processes may share the folder, so only uploads that a crash left long ago are cleared. */
async function clearAbandoned(folder) {
  for (const name of await fs.readdir(folder)) {
    const stats = await fs.stat(join(folder, name)).catch(() => null);
    if (stats && Date.now() - stats.mtimeMs > ABANDONED_AFTER_MS)
      await fs.rm(join(folder, name), { force: true });
  }
}

/** The part of a media folder that cannot be made again. */
export const keptFilesIn = (folder) => join(folder, 'files');

/** Files are stored under their SHA-256, and appear whole or not at all. */
export async function openMediaStore(folder) {
  const incoming = join(folder, 'incoming');
  const thumbnails = join(folder, 'thumbnails');
  for (const path of [incoming, thumbnails, keptFilesIn(folder)])
    await fs.mkdir(path, { recursive: true, mode: 0o700 });
  await clearAbandoned(incoming);

  const pathOf = ({ sha256 }) => join(keptFilesIn(folder), sha256.slice(0, 2), sha256);

  return {
    incoming,
    pathOf,

    /** Moves an upload into the store, and returns once it would survive a power cut. */
    async keep(upload) {
      const path = pathOf(upload);
      await flush(upload.path);
      const created = await fs.mkdir(dirname(path), { recursive: true });
      await fs.rename(upload.path, path);
      // Windows cannot open a folder to flush it.
      if (process.platform === 'win32') return;
      await flush(dirname(path));
      if (created) await flush(dirname(created));
    },

    /** The path of an upright JPEG copy at most `width` wide, made on first use. */
    async thumbnailOf(file, width) {
      const path = join(thumbnails, `${file.sha256}-${width}.jpg`);
      if (existsSync(path)) return path;
      const draft = join(incoming, randomUUID());
      await sharp(pathOf(file), { failOn: 'none', autoOrient: true })
        .resize({ width, withoutEnlargement: true })
        .jpeg({ quality: 78 })
        .toFile(draft);
      await fs.rename(draft, path);
      return path;
    },
  };
}
