import * as schemas from '#core/schemas/accounts.js';
import { createFirstAdmin } from '../controllers/firstRun.js';
import { changeOwnPassword, checkCurrentPassword, renewSession, signIn } from '../controllers/sessions.js';
import { changeUser, createUser, hashPassword, listUsers, showUser } from '../controllers/users.js';
import { route } from './route.js';

export default [
  route(
    'POST /auth/login',
    { summary: 'Sign in', may: 'public', body: schemas.signIn, writes: false },
    signIn,
  ),
  route('POST /auth/refresh', { summary: 'Renew the token', may: 'read', writes: false }, renewSession),
  route(
    'POST /auth/password',
    {
      summary: 'Change your password',
      may: 'read',
      body: schemas.passwordChange,
      prepare: checkCurrentPassword,
      secret: true,
    },
    changeOwnPassword,
  ),
  route(
    'POST /auth/setup',
    {
      summary: 'Make the first admin',
      may: 'public',
      body: schemas.firstAdmin,
      prepare: hashPassword,
      secret: true,
    },
    createFirstAdmin,
  ),
  route('GET /users', { summary: 'List users', may: 'manage', query: schemas.userQuery }, listUsers),
  route('GET /users/:userId', { summary: 'Show a user', may: 'manage' }, showUser),
  route(
    'POST /users',
    { summary: 'Add a user', may: 'manage', body: schemas.newUser, prepare: hashPassword, creates: true },
    createUser,
  ),
  route(
    'PATCH /users/:userId',
    {
      summary: 'Change or deactivate a user, or reset their password',
      may: 'manage',
      body: schemas.userChange,
      prepare: hashPassword,
    },
    changeUser,
  ),
];
