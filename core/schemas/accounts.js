import { z } from 'zod';
import { ROLES } from '../access.js';
import { characterCount } from '../text.js';
import { anyText, flag, id, listQuery, oneOf, text } from './fields.js';

const email = text(254, 'Enter an e-mail address')
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+$/, 'Enter an e-mail address, such as name@example.com');

/** bcrypt reads only the first 72 bytes. */
export const password = anyText('Enter a password')
  .refine((value) => characterCount(value) >= 10, 'Use at least 10 characters')
  .refine((value) => new TextEncoder().encode(value).length <= 72, 'Use at most 72 bytes');

const givenPassword = anyText('Enter your password').min(1, 'Enter your password');

export const signIn = z.object({ email, password: givenPassword });

export const passwordChange = z.object({ currentPassword: givenPassword, password });

export const firstAdmin = z.object({ code: text(), networkName: text(), name: text(), email, password });

const userFields = z.object({
  name: text(),
  email,
  password,
  role: oneOf(ROLES),
  outletIds: z.array(id).max(1000),
  active: z.boolean(),
});

export const newUser = userFields.extend({
  id: id.optional(),
  outletIds: userFields.shape.outletIds.default([]),
  active: z.boolean().default(true),
});

export const userChange = userFields.partial();

export const userQuery = listQuery({ outletId: id, role: oneOf(ROLES), active: flag });
