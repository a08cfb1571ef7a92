import { DEV_LAYOUTS } from './layouts/dev.js';
import { HELD_OUT_LAYOUTS } from './layouts/held-out.js';
import { DEV_WORDINGS, HELD_OUT_WORDINGS } from './wordings.js';

/**
 * The reader is tuned on `dev` and never on `held-out`. They share only the standard sheet, and the
 * number model trains on none of these hands. `mnist` is a range of MNIST's training images.
 */
export const SETS = {
  dev: {
    layouts: DEV_LAYOUTS,
    wordings: DEV_WORDINGS,
    fonts: ['lato', 'pt-serif', 'archivo-narrow', 'ibm-plex-mono'],
    hands: [
      'gaegu',
      'nothing-you-could-do',
      'just-me-again-down-here',
      'waiting-for-the-sunrise',
      'sriracha',
      'dekko',
    ],
    mnist: [50000, 54999],
  },
  'held-out': {
    layouts: HELD_OUT_LAYOUTS,
    wordings: HELD_OUT_WORDINGS,
    fonts: ['source-sans-3', 'libre-baskerville', 'barlow-semi-condensed', 'courier-prime'],
    hands: [
      'gochi-hand',
      'reenie-beanie',
      'nanum-pen-script',
      'mansalva',
      'sue-ellen-francisco',
      'covered-by-your-grace',
      'schoolbell',
      'la-belle-aurore',
    ],
    mnist: [55000, 59999],
  },
};
