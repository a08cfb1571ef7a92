import { errors } from '../errors/index.js';
import { setFailures } from '../models/signInFailures.js';
import { activeAdmins, findUser, publicUser, users } from '../models/users.js';
import { requireKnownOutlets } from './outletChecks.js';

async function requireValid(context, { email, outletIds }, ownId) {
  const holder = email && (await findUser(context, { email }));
  if (holder && holder.id !== ownId) throw errors.emailTaken();
  await requireKnownOutlets(context, { outletIds });
}

/** The slow step before a write that sets a password. */
export const hashPassword = async ({ passwords }, { password, ...rest }) => ({
  ...rest,
  passwordHash: password && (await passwords.hash(password)),
});

/** A new password ends the user's sessions, and lifts a block from failed sign-ins. */
export async function setPassword(context, user, passwordHash) {
  await setFailures(context, user.email, { count: 0 });
  const changes = { passwordHash, sessionEpoch: user.sessionEpoch + 1 };
  return users.update(context, user, changes, { action: 'password_changed' });
}

export async function listUsers(context, { after, limit, outletId, ...filters }) {
  const query = users
    .visible(context, filters)
    .$if(Boolean(outletId), (rows) => rows.where('outletIds', 'like', `%${outletId}%`));
  const page = await users.page(query, { after, limit, by: ['name'], direction: 'asc' });
  return { ...page, items: page.items.map(publicUser) };
}

export const showUser = async (context, { userId }) => publicUser(await users.get(context, userId));

export async function createUser(context, values) {
  await requireValid(context, values);
  return publicUser(await users.insert(context, { ...values, sessionEpoch: 0 }));
}

export async function changeUser(context, { userId, passwordHash, ...changes }) {
  const before = await users.get(context, userId);
  await requireValid(context, changes, userId);
  // Deactivation ends sessions for good, so that reactivating does not revive a lost phone's token.
  const sessionEpoch = before.sessionEpoch + (changes.active === false ? 1 : 0);
  const user = await users.update(context, before, { ...changes, sessionEpoch });
  if ((await activeAdmins(context)).length === 0) throw errors.lastAdmin();
  return publicUser(passwordHash ? await setPassword(context, user, passwordHash) : user);
}
