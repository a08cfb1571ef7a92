import { createStore, del, get, set } from 'idb-keyval';

const store = createStore('outbox', 'files');
const objectUrls = new Map();

export const queueFiles = {
  async keep(name, file) {
    navigator.storage?.persist();
    await set(name, await (await fetch(file.uri)).blob(), store);
  },
  async uri(name) {
    const blob = await get(name, store);
    if (!blob) return null;
    if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
    return objectUrls.get(name);
  },
  async discard(name) {
    URL.revokeObjectURL(objectUrls.get(name));
    objectUrls.delete(name);
    await del(name, store);
  },
};
