import { createHash, timingSafeEqual } from 'node:crypto';
import { errors } from '../errors/index.js';
import { theNetwork } from '../models/network.js';
import { findUser, users } from '../models/users.js';
import { changeNetwork } from './network.js';
import { sessionFor } from './sessions.js';
import { createUser } from './users.js';

const digest = (text) => createHash('sha256').update(text).digest();

/** The code in the one-time set-up link, or null once there is a user. */
export async function openSetupCode(context) {
  return (await findUser(context)) ? null : (await theNetwork(context)).setupCode;
}

export async function createFirstAdmin(context, { code, networkName, ...admin }) {
  const expected = await openSetupCode(context);
  if (!expected || !timingSafeEqual(digest(code), digest(expected))) throw errors.setupClosed();
  const { id } = await createUser(context, { ...admin, role: 'admin', outletIds: [], active: true });
  const user = await users.get(context, id);
  await changeNetwork({ ...context, user }, { name: networkName });
  return sessionFor(context, user);
}
