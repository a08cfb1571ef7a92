import { can } from '#core/access.js';
import { errors } from './errors/index.js';
import { perform } from './middleware/perform.js';
import { routes } from './routes/index.js';

const byCall = new Map(routes.map((route) => [route.call, route]));

/** Makes a call without HTTP, through the same checks: `callAs(services, admin, 'POST /outlets', { body })`. */
export function callAs(services, user, call, request = {}) {
  const route = byCall.get(call);
  if (route.may !== 'public' && !can(user, route.may)) throw errors.wrongRole();
  return perform(route, services.contextFor(user), request);
}
