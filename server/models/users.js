import { networkWide, table } from './table.js';

export const users = table('users', {
  entity: 'user',
  scope: networkWide,
  json: ['outletIds'],
  flags: ['active'],
  unlogged: ['passwordHash', 'sessionEpoch'],
});

export const findUser = async (context, values) => (await users.find(context, values))[0];

export const activeAdmins = (context) => users.all(users.visible(context, { role: 'admin', active: true }));

/** What may leave the server. */
export const publicUser = ({ passwordHash, sessionEpoch, seq, ...user }) => user;
