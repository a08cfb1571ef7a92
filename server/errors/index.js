import accounts from './accounts.js';
import common from './common.js';
import dsrs from './dsrs.js';
import gatePasses from './gatePasses.js';
import observations from './observations.js';
import policy from './policy.js';
import { catalogue } from './refusal.js';
import sales from './sales.js';
import verifications from './verifications.js';
import violations from './violations.js';

/** Every refusal that the server makes. A name is also its code, so no two areas share one. */
export const errors = catalogue({
  ...accounts,
  ...common,
  ...dsrs,
  ...gatePasses,
  ...observations,
  ...policy,
  ...sales,
  ...verifications,
  ...violations,
});
