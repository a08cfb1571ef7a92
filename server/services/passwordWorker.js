import bcrypt from 'bcryptjs';

export const hash = ({ password, cost }) => bcrypt.hashSync(password, cost);

// bcrypt would ignore whatever follows the 72nd byte, and no stored password is longer.
export const matches = ({ password, passwordHash }) =>
  bcrypt.compareSync(password, passwordHash) && !bcrypt.truncates(password);
