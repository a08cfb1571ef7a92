import { Directory, File, Paths } from 'expo-file-system';

// The system may empty the cache folder, and iOS moves the documents folder at updates: store names only.
const folder = () => new Directory(Paths.document, 'outbox');
const stored = (name) => new File(folder(), name);

export const queueFiles = {
  async keep(name, file) {
    folder().create({ idempotent: true, intermediates: true });
    await new File(file.uri).copy(stored(name));
  },
  async uri(name) {
    return stored(name).exists ? stored(name).uri : null;
  },
  async discard(name) {
    if (stored(name).exists) stored(name).delete();
  },
};
