import { storageFull } from '../failures.js';

const extensionOf = (name) => /\.\w{1,5}$/.exec(name)?.[0] ?? '';

/** One author's queued items on disk: a key each, so that no row outgrows Android's limit. */
export function createShelf({ userId, storage, fileStore, newId }) {
  const prefix = `outbox/${userId}/`;
  const write = (item) => storage.setItem(prefix + item.id, JSON.stringify(item));
  const discardFiles = (files) => Promise.allSettled(files.map((file) => fileStore.discard(file.storedAs)));

  async function keepFile(field, many, file) {
    const uploadId = newId();
    const storedAs = uploadId + extensionOf(file.name);
    await fileStore.keep(storedAs, { uri: file.uri ?? (await fileStore.uri(file.storedAs)) });
    return { field, many, uploadId, storedAs, name: file.name, type: file.type };
  }

  return {
    write,

    async readAll() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const items = await Promise.all(keys.map(async (key) => JSON.parse(await storage.getItem(key))));
      return items.filter(Boolean).sort((a, b) => a.position - b.position);
    },

    /** Stores the item with copies of its files (`{ field: file | [files] }`), or nothing at all. */
    async add(item, filesByField) {
      const files = [];
      try {
        for (const [field, given] of Object.entries(filesByField)) {
          for (const file of [given].flat()) files.push(await keepFile(field, Array.isArray(given), file));
        }
        await write({ ...item, files });
        return { ...item, files };
      } catch {
        await discardFiles(files);
        throw storageFull();
      }
    },

    async remove(item) {
      await storage.removeItem(prefix + item.id);
      await discardFiles(item.files);
    },

    discardFiles,
  };
}

/** An item's files as `{ field: value | [values] }`. */
export function byField(files, valueOf = (file) => file) {
  const fields = {};
  for (const file of files) {
    fields[file.field] = file.many ? [...(fields[file.field] ?? []), valueOf(file)] : valueOf(file);
  }
  return fields;
}
