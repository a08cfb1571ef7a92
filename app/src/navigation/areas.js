import { can } from '#core/access.js';
import * as admin from '../screens/admin/routes';
import * as auth from '../screens/auth/routes';
import * as bookings from '../screens/bookings/routes';
import * as discounts from '../screens/discounts/routes';
import * as dsr from '../screens/dsr/routes';
import * as gatepass from '../screens/gatepass/routes';
import * as home from '../screens/home/routes';
import * as observations from '../screens/observations/routes';
import * as outbox from '../screens/outbox/routes';
import * as setup from '../screens/setup/routes';
import * as verification from '../screens/verification/routes';
import * as violations from '../screens/violations/routes';

const areas = [
  home,
  auth,
  dsr,
  observations,
  bookings,
  verification,
  gatepass,
  violations,
  discounts,
  setup,
  admin,
  outbox,
];
const everyRoute = areas.flatMap((area) => area.routes.map((route) => ({ ...route, area })));

export const routesFor = (user) =>
  everyRoute.filter((route) => !route.signedOut && can(user, route.can ?? 'read'));

/** Queries that are read at sign-in, so that their saved copies are there when the signal is not. */
export const offlineEndpoints = areas.flatMap((area) => area.offlineData ?? []);
