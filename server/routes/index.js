import accounts from './accounts.js';
import bookings from './bookings.js';
import dsrs from './dsrs.js';
import gatePasses from './gatePasses.js';
import home from './home.js';
import media from './media.js';
import network from './network.js';
import observations from './observations.js';
import policy from './policy.js';
import reports from './reports.js';
import verifications from './verifications.js';
import violations from './violations.js';

export const routes = [
  accounts,
  network,
  media,
  home,
  dsrs,
  bookings,
  policy,
  reports,
  observations,
  violations,
  gatePasses,
  verifications,
].flat();
