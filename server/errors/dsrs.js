import { formatDay } from '#core/days.js';
import { labelOf } from '#core/labels.js';
import { atField } from './refusal.js';

const STANDING = {
  draft: 'still a draft',
  pending_review: 'already submitted and waiting for review',
  approved: 'already approved',
  rejected: 'already rejected',
};

export default {
  dsrExists: [
    409,
    ({ id, reportDate, status }) => ({
      ...atField('reportDate', `This outlet has a DSR for ${formatDay(reportDate)}, ${STANDING[status]}`),
      dsrId: id,
    }),
  ],
  wrongDsrStatus: [
    409,
    ({ status, reviewedByName }) =>
      `This DSR is ${STANDING[status]}${reviewedByName ? ` by ${reviewedByName}` : ''}`,
  ],
  photoRetaken: [409, 'The photo was taken again in the meantime. Open the DSR and check the new one'],
  systemChanged: [409, 'The system values have just changed. Check them again before you approve'],
  wordingTaken: [
    409,
    (field) => atField('text', `This outlet already has this wording, for ${labelOf(field)}`),
  ],
  tooManyWordings: [409, (most) => `An outlet can have at most ${most} wordings. End one first`],
  wordingEnded: [409, 'This wording has already been ended'],
};
