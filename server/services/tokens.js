import { jwtVerify, SignJWT } from 'jose';

const HOUR = 3600;
const TOKEN_LIFE = HOUR;
const SESSION_LIFE = 12 * HOUR;

const seconds = (instant) => Math.floor(Date.parse(instant) / 1000);

export async function createTokens(secret) {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await crypto.subtle.importKey('raw', Buffer.from(secret, 'hex'), algorithm, false, [
    'sign',
    'verify',
  ]);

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
    read: (token, now) =>
      jwtVerify(token, key, { algorithms: ['HS256'], currentDate: new Date(now) }).then(
        ({ payload }) => payload,
        () => null,
      ),
  };
}
