import { randomUUID } from 'node:crypto';
import { createOutbox } from '#core/outbox/engine.js';
import { fileForm } from './client.js';

export const NO_ANSWER = { status: 0, message: 'Cannot reach server' };

/**
 * The app's offline queue on a disk in memory, calling a real server. Each request passes through
 * `phone.network(call, url)`, which a test replaces to lose, repeat or delay it.
 */
export function createPhone() {
  const phone = { rows: new Map(), files: new Map(), diskIsFull: false, network: (call) => call() };

  function save(place, name, content) {
    if (phone.diskIsFull) throw new Error('No space left on device');
    place.set(name, content);
  }
  const storage = {
    getAllKeys: async () => [...phone.rows.keys()].sort(),
    getItem: async (key) => phone.rows.get(key) ?? null,
    setItem: async (key, text) => save(phone.rows, key, text),
    removeItem: async (key) => phone.rows.delete(key),
  };
  const fileStore = {
    keep: async (name, { uri }) => save(phone.files, name, phone.files.get(uri)),
    uri: async (name) => (phone.files.has(name) ? name : null),
    discard: async (name) => phone.files.delete(name),
  };

  function transportFor(user) {
    const request = (method, url, body, key) =>
      phone.network(async () => {
        const answer = await user.send(method, url, body, { 'Idempotency-Key': key });
        return answer.status < 300
          ? answer.body
          : Promise.reject({ status: answer.status, ...answer.body.error });
      }, url);
    return {
      send: ({ method, url, body, idempotencyKey }) => request(method, url, body, idempotencyKey),
      upload: ({ file, idempotencyKey }) =>
        request('POST', '/media', fileForm(phone.files.get(file.uri), file.name), idempotencyKey),
    };
  }

  return Object.assign(phone, {
    /** Puts a photo in the cache folder, as the camera does. */
    takePhoto(bytes) {
      const uri = `cache/${randomUUID()}`;
      phone.files.set(uri, bytes);
      return { uri, name: 'photo.jpg', type: 'image/jpeg' };
    },

    clearCache: () =>
      [...phone.files.keys()].forEach((uri) => uri.startsWith('cache/') && phone.files.delete(uri)),

    /** Starts the app as `user` with no signal. `resume()` on what it gives is the signal returning. */
    async start(user, options) {
      const outbox = createOutbox({
        userId: user.id,
        transport: transportFor(user),
        newId: randomUUID,
        backOff: async () => {},
        storage,
        fileStore,
        ...options,
      });
      await outbox.load();
      return outbox;
    },
  });
}

const write = (label, url, body, rest) => ({ label, url, body, ...rest });

/** Writes as the app's forms queue them. */
export const writes = {
  booking: (body) => write('Booking', '/bookings', body, { recordId: body.id }),
  payment: ({ id }, body) => write('Payment', `/bookings/${id}/payments`, body, { dependsOn: id }),
  delivery: ({ id }, body) => write('Delivery', `/bookings/${id}/delivery`, body, { dependsOn: id }),
  comment: ({ id }, text, photos = []) =>
    write('Comment', `/observations/${id}/comments`, { text }, { files: { attachmentKeys: photos } }),
};
