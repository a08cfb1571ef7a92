import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands downloaded bytes to the share sheet, from where they can be opened, saved or sent. */
export async function saveFile(bytes, name, mimeType) {
  const file = new File(Paths.cache, name.replace(/[^\w.-]+/g, '-'));
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}
