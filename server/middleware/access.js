import { can } from '#core/access.js';
import { identify } from '../controllers/sessions.js';
import { errors } from '../errors/index.js';

/** Checks token, `active` and role on every request, before any of its body is read. */
export const requireAccess = (services, action) => async (request, _response, next) => {
  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  request.user = await identify(services.contextFor(), token);
  if (!can(request.user, action)) throw errors.wrongRole();
  next();
};
