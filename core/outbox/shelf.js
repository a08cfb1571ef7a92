import { storageFull } from '../failures.js';

/** A release that changes an item's shape raises this, and still opens fixtures/outbox/format-*.json. */
const FORMAT = 1;

/** An item that is damaged, or is from a later release, stays on disk untouched and does not stop the rest. */
function open(text) {
  try {
    const item = JSON.parse(text);
    return item.format === FORMAT ? item : null;
  } catch {
    return null;
  }
}

const extensionOf = (name) => /\.\w{1,5}$/.exec(name)?.[0] ?? '';

/** One author's queued items on disk: a key each, so that no row outgrows Android's limit. */
export function createShelf({ userId, storage, fileStore, newId }) {
  const prefix = `outbox/${userId}/`;
  const write = (item) => storage.setItem(prefix + item.id, JSON.stringify(item));
  const discardFiles = (files) => Promise.allSettled(files.map((file) => fileStore.discard(file.storedAs)));

  function describeFile(field, many, { name, type }) {
    const uploadId = newId();
    return { field, many, uploadId, storedAs: uploadId + extensionOf(name), name, type };
  }

  return {
    write,

    async readAll() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const items = await Promise.all(keys.map(async (key) => open(await storage.getItem(key))));
      return items.filter(Boolean).sort((a, b) => a.position - b.position);
    },

    /** Stores a new item with copies of its files (`{ field: file | [files] }`), or nothing at all. */
    async add({ method = 'POST', body = {}, dependsOn, ...described }, filesByField) {
      const item = {
        ...described,
        format: FORMAT,
        idempotencyKey: newId(),
        createdAt: new Date().toISOString(),
        state: 'pending',
        dependsOn: [dependsOn].flat().filter(Boolean),
        method,
        body,
      };
      const files = [];
      try {
        for (const [field, given] of Object.entries(filesByField)) {
          for (const file of [given].flat()) {
            files.push(describeFile(field, Array.isArray(given), file));
            const uri = file.uri ?? (await fileStore.uri(file.storedAs));
            await fileStore.keep(files.at(-1).storedAs, { uri });
          }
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
