import { jwtVerify, SignJWT } from 'jose';

const HOUR = 3600;
const TOKEN_LIFE = HOUR;
const SESSION_LIFE = 12 * HOUR;
const KEPT_TOKENS = 10_000;

const seconds = (instant) => Math.floor(Date.parse(instant) / 1000);

export async function createTokens(secret) {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await crypto.subtle.importKey('raw', Buffer.from(secret, 'hex'), algorithm, false, [
    'sign',
    'verify',
  ]);

  // Checking a signature waits for the thread pool, which photos keep busy. So each token's is checked once.
  const genuine = new Map();
  async function verified(token, now) {
    const { payload } = await jwtVerify(token, key, { algorithms: ['HS256'], currentDate: new Date(now) });
    if (genuine.size >= KEPT_TOKENS) genuine.clear();
    genuine.set(token, payload);
    return payload;
  }

  return {
    /** A token for an hour, or for what is left of twelve hours from sign-in. */
    issue: (user, now, signedInAt = now) =>
      new SignJWT({ epoch: user.sessionEpoch, signedInAt })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(user.id)
        .setIssuedAt(seconds(now))
        .setExpirationTime(Math.min(seconds(now) + TOKEN_LIFE, seconds(signedInAt) + SESSION_LIFE))
        .sign(key),

    /** The token's claims, or null if it is forged or has expired. */
    async read(token, now) {
      const claims = genuine.get(token) ?? (await verified(token, now).catch(() => null));
      return claims?.exp > seconds(now) ? claims : null;
    },
  };
}
