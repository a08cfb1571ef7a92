import { parseArgs } from 'node:util';
import { setPassword } from '../controllers/users.js';
import { openDatabase } from '../database/index.js';
import { inTransaction } from '../database/transaction.js';
import { findUser } from '../models/users.js';
import { createPasswords, newPassword } from '../services/passwords.js';
import { existingDatabase, storageFrom, storageOptions } from './storage.js';

/** Gives a user a new, random password: the way back in for a sole admin who has lost theirs. */
export async function resetPassword(args) {
  const { values, positionals } = parseArgs({ args, options: storageOptions, allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Usage: sales-audit reset-password [--data DIR] EMAIL');
  const email = positionals[0].toLowerCase();
  const db = await openDatabase(existingDatabase(storageFrom(values)));
  const passwords = createPasswords();
  const password = newPassword();
  const passwordHash = await passwords.hash(password).finally(passwords.close);

  await inTransaction({ db, now: new Date().toISOString() }, async (context) => {
    const user = await findUser(context, { email });
    if (!user) throw new Error(`No user has the address ${email}`);
    await setPassword(context, user, passwordHash);
  }).finally(() => db.destroy());
  console.log(`The new password of ${email} is ${password}`);
}
