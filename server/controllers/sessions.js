import { inTransaction } from '../database/transaction.js';
import { errors } from '../errors/index.js';
import { failuresOf, setFailures } from '../models/signInFailures.js';
import { findUser, publicUser, users } from '../models/users.js';
import { hashPassword, setPassword } from './users.js';

const ALLOWED_FAILURES = 10;
const WINDOW_MINUTES = 15;

/** The account's failures in the current window. Refuses once they are used up. */
async function recentFailures(context, email) {
  const failures = await failuresOf(context, email);
  const minutesLeft =
    failures && WINDOW_MINUTES - (Date.parse(context.now) - Date.parse(failures.since)) / 60_000;
  if (!failures?.count || minutesLeft <= 0) return { count: 0, since: context.now };
  if (failures.count >= ALLOWED_FAILURES) throw errors.tooManySignIns(Math.ceil(minutesLeft));
  return failures;
}

/** Failures count against the account, not the address, which a whole showroom shares. */
async function passwordIsRight(context, { email, password }, passwordHash) {
  await recentFailures(context, email);
  const right = await context.passwords.matches(password, passwordHash);
  // Looked at again, so that guesses sent all at once get no more answers than guesses sent in turn.
  await inTransaction(context, async (writing) => {
    const { count, since } = await recentFailures(writing, email);
    await setFailures(writing, email, right ? { count: 0 } : { count: count + 1, since });
  });
  return right;
}

export const sessionFor = async ({ tokens, now }, user, signedInAt) => ({
  token: await tokens.issue(user, now, signedInAt),
  user: publicUser(user),
});

export async function signIn(context, credentials) {
  const user = await findUser(context, { email: credentials.email });
  if (!(await passwordIsRight(context, credentials, user?.passwordHash))) throw errors.wrongPassword();
  if (!user.active) throw errors.deactivated();
  return sessionFor(context, user);
}

/** The token's user as the database has them now. */
export async function identify(context, token) {
  const claims = token && (await context.tokens.read(token, context.now));
  const user = claims && (await findUser(context, { id: claims.sub }));
  if (!user) throw errors.signedOut();
  if (!user.active) throw errors.deactivated();
  if (user.sessionEpoch !== claims.epoch) throw errors.signedOut();
  return { ...user, signedInAt: claims.signedInAt };
}

export function renewSession(context) {
  const { signedInAt, ...user } = context.user;
  return sessionFor(context, user, signedInAt);
}

export async function checkCurrentPassword(context, { currentPassword, password }) {
  const { email, passwordHash } = context.user;
  const right = await passwordIsRight(context, { email, password: currentPassword }, passwordHash);
  if (!right) throw errors.wrongCurrentPassword();
  return hashPassword(context, { password });
}

export async function changeOwnPassword(context, { passwordHash }) {
  const user = await users.get(context, context.user.id);
  return sessionFor(context, await setPassword(context, user, passwordHash));
}
