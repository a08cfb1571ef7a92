import { can } from './access.js';

export const VIOLATION_TYPES = ['booking_poaching', 'inquiry_clash', 'unauthorized_discount', 'other'];

const NEXT_STATUSES = {
  open: ['under_review'],
  under_review: ['upheld', 'dismissed'],
  upheld: [],
  dismissed: [],
};

export const VIOLATION_STATUSES = Object.keys(NEXT_STATUSES);
export const nextStatuses = (status) => NEXT_STATUSES[status];
export const UNDECIDED_STATUSES = VIOLATION_STATUSES.filter((status) => nextStatuses(status).length > 0);

/** Every outlet named sees a violation, but only a TL of the one that raised it moves it. */
export const mayMove = (user, { raisedFromId }) =>
  can(user, 'decide') && user.outletIds.includes(raisedFromId);
