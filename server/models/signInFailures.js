import { createHash } from 'node:crypto';
import { networkWide, table } from './table.js';

const failures = table('signInFailures', { scope: networkWide });

// Hashed, because people sometimes type a password into the e-mail box.
const idOf = (email) => createHash('sha256').update(email).digest('hex');

export const failuresOf = (context, email) => failures.first(failures.visible(context, { id: idOf(email) }));

export async function setFailures(context, email, values) {
  const known = await failuresOf(context, email);
  if (known) await failures.update(context, known, values);
  else if (values.count > 0) await failures.insert(context, { id: idOf(email), ...values });
}
