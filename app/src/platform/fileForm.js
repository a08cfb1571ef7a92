/** A multipart body whose `file` part is `{ uri, name, type }`. */
export async function fileForm({ uri, name, type }) {
  const form = new FormData();
  form.append('file', { uri, name, type });
  return form;
}
