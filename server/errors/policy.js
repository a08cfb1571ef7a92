import { formatDay } from '#core/days.js';
import { atField, catalogue } from './refusal.js';

export const errors = catalogue({
  unknownOutlet: [400, (field) => atField(field, 'Choose outlets from the list')],
  endsBeforeStart: [400, (day) => atField('validTo', `The last day cannot be before ${formatDay(day)}`)],
  alreadyEnds: [409, (day) => atField('validTo', `This already ends on ${formatDay(day)}`)],
  alreadyWithdrawn: [409, 'This was withdrawn, so it can no longer be changed'],
});
