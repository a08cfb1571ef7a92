import { ARRANGEMENTS } from './arrangements.js';
import { BLOCKS } from './blocks.js';
import { WORDINGS } from './wordings.js';

export { list, OLD_VIN, PASS } from './parts.js';

/** The layouts that the reader was developed on. */
export const LAYOUTS = { ...ARRANGEMENTS, ...BLOCKS, ...WORDINGS };
