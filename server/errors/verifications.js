import { labelOf } from '#core/labels.js';

export default {
  stepSkipped: [409, (step) => `The steps go in order. Take the "${labelOf(step)}" photo next`],
  stepsMissing: [409, (step) => `All seven photos are required. Take the "${labelOf(step)}" photo next`],
  alreadyVerified: [409, 'This verification has already been submitted'],
};
