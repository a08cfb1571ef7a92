import { errors as accounts } from './accounts.js';
import { errors as common } from './common.js';
import { errors as dsrs } from './dsrs.js';
import { errors as gatePasses } from './gatePasses.js';
import { errors as observations } from './observations.js';
import { errors as policy } from './policy.js';
import { errors as sales } from './sales.js';
import { errors as verifications } from './verifications.js';

/** Every refusal that the server makes. */
export const errors = {
  ...common,
  ...accounts,
  ...gatePasses,
  ...verifications,
  ...dsrs,
  ...observations,
  ...policy,
  ...sales,
};
