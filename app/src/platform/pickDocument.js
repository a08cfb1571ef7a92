import { getDocumentAsync } from 'expo-document-picker';

/** Resolves to `{ uri, name, type, size }`, or null when the user backs out. */
export async function pickDocument(types = ['application/pdf']) {
  const { canceled, assets } = await getDocumentAsync({
    type: types,
    copyToCacheDirectory: true,
    base64: false,
  });
  if (canceled) return null;
  const [{ uri, name, mimeType, size }] = assets;
  return { uri, name, size, type: mimeType ?? 'application/octet-stream' };
}
