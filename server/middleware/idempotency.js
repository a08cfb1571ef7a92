import { createHash } from 'node:crypto';
import { errors } from '../errors/index.js';
import { findReply, saveReply } from '../models/replies.js';

const MAX_KEY_LENGTH = 255;

/** A password stays out, since a quick hash of it would be easy to guess from. */
function fingerprintOf(route, { file, password, ...input }) {
  const request = JSON.stringify([route.call, input, file?.sha256]);
  return createHash('sha256').update(request).digest('hex');
}

/**
 * The memory of one write: `recall` gives the first reply to its key, if any, and `remember` keeps it.
 * A create's own `id` serves as the key when none is sent.
 */
export function memoryOf(route, input, key = input.id) {
  if (!key || route.secret) return { recall: () => undefined, remember: () => {} };
  if (key.length > MAX_KEY_LENGTH)
    throw errors.malformed(`an Idempotency-Key has at most ${MAX_KEY_LENGTH} characters`);
  const fingerprint = fingerprintOf(route, input);

  return {
    async recall(context) {
      const reply = await findReply(context, key);
      if (reply && reply.fingerprint !== fingerprint) throw errors.keyReused();
      return reply && JSON.parse(reply.body);
    },
    remember: (context, reply) => saveReply(context, key, { fingerprint, body: JSON.stringify(reply) }),
  };
}
