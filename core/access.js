/** What each role may do. The phone hides, and the server refuses, by this one table. */

const EVERYONE = ['pc', 'tl', 'admin'];
const OUTLET_STAFF = ['pc', 'tl'];

const ALLOWED = {
  /** Read the records of one's own outlets. */
  read: EVERYONE,
  /** A PC's work: DSRs, sales, payments, gate passes, verifications, comments, raising findings. */
  record: OUTLET_STAFF,
  /** Approve, reject, resolve, reopen, convert, and move a violation. */
  decide: ['tl'],
  /** Reports and summaries across outlets. */
  report: ['tl', 'admin'],
  /** The network, outlets, users and the audit's set-up. */
  manage: ['admin'],
};

export const ROLES = EVERYONE;
export const ACTIONS = Object.keys(ALLOWED);

export const can = (user, action) => Boolean(user) && ALLOWED[action].includes(user.role);

export const seesEveryOutlet = (user) => user.role === 'admin';
export const seesOutlet = (user, outletId) => seesEveryOutlet(user) || user.outletIds.includes(outletId);
