import { seesEveryOutlet } from '#core/access.js';

export const duties = {
  pc: 'Records DSRs, sales, gate passes and verifications at one outlet.',
  tl: 'Reviews DSRs, resolves observations and decides violations.',
  admin: 'Manages the set-up and reads every outlet. Approves nothing.',
};

export const outletsText = (user, { nameOf }) =>
  seesEveryOutlet(user) ? 'All outlets' : user.outletIds.map(nameOf).join(', ') || 'No outlet';
