import { HELD_OUT_LAYOUTS, HELD_OUT_WORDINGS } from './held-out.js';
import { FORMS } from './layouts/forms.js';
import { GRIDS } from './layouts/grids.js';
import { LISTS } from './layouts/lists.js';
import { MIXED } from './layouts/mixed.js';
import { PANELS } from './layouts/panels.js';
import { choices, DEV_WORDINGS } from './wordings.js';

/**
 * The reader is tuned on `dev` and never on `held-out`. They share only the standard sheet, and the
 * number model trains on none of these hands. `mnist` is a range of MNIST's training images.
 */
export const SETS = {
  dev: {
    seed: 'dev',
    layouts: [...LISTS, ...GRIDS, ...FORMS, ...MIXED, ...PANELS],
    wordings: DEV_WORDINGS,
    fonts: choices(
      'lato | pt-serif | archivo-narrow | ibm-plex-mono | tinos | poppins | roboto-condensed | carlito',
    ),
    hands: choices(
      'gaegu | nothing-you-could-do | just-me-again-down-here | waiting-for-the-sunrise | sriracha | dekko',
    ),
    mnist: [50000, 54999],
  },
  'held-out': {
    // New forms get new figures, pens and photos too.
    seed: HELD_OUT_LAYOUTS.map(({ name }) => name).join(),
    layouts: HELD_OUT_LAYOUTS,
    wordings: HELD_OUT_WORDINGS,
    fonts: choices('source-sans-3 | libre-baskerville | barlow-semi-condensed | courier-prime'),
    hands: choices(`gochi-hand | reenie-beanie | nanum-pen-script | mansalva | sue-ellen-francisco |
      covered-by-your-grace | schoolbell | la-belle-aurore`),
    mnist: [55000, 59999],
  },
};
