import { labelOf } from '#core/labels.js';
import { atField } from './refusal.js';

const inWords = (status) => labelOf(status).toLowerCase();

export default {
  bookingElsewhere: [400, () => atField('bookingId', 'Choose a booking of one of the outlets named')],
  notRaisingOutlet: [403, 'Only a Team Leader of the outlet that raised this violation can move it'],
  noOwnOutlet: [404, () => atField('outletIds', 'Name one of your own outlets in the violation')],
  notADiscount: [409, 'Only a discount observation can become a violation'],
  wrongMove: [
    409,
    (from, to) => `This violation is ${inWords(from)}, so it cannot be moved to ${inWords(to)}`,
  ],
};
