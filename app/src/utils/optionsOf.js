import { labelOf } from '#core/labels.js';

export const optionsOf = (codes) => codes.map((value) => ({ value, label: labelOf(value) }));
