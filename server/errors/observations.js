import { labelOf } from '#core/labels.js';
import { atField, catalogue } from './refusal.js';

const inWords = (status) => labelOf(status).toLowerCase();

export const errors = catalogue({
  bookingElsewhere: [400, () => atField('bookingId', 'Choose a booking of one of the outlets named')],
  notRaisingOutlet: [403, 'Only a Team Leader of the outlet that raised this violation can move it'],
  noOwnOutlet: [404, () => atField('outletIds', 'Name one of your own outlets in the violation')],
  alreadyResolved: [
    409,
    (resolvedBy, name) => ({ message: `${name} has already resolved this observation`, resolvedBy }),
  ],
  figuresChanged: [409, 'The figures changed while you were writing. Read them, then resolve again'],
  alreadyOpen: [409, 'This observation is already open'],
  linkedOneOpen: [
    409,
    (observationId) => ({
      message: 'A linked observation of the same record and rule is open. Continue there',
      observationId,
    }),
  ],
  notADiscount: [409, 'Only a discount observation can become a violation'],
  wrongMove: [
    409,
    (from, to) => `This violation is ${inWords(from)}, so it cannot be moved to ${inWords(to)}`,
  ],
});
