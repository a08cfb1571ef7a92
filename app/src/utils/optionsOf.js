import { labelOf } from '#core/labels.js';

export const optionsOf = (codes) => codes.map((value) => ({ value, label: labelOf(value) }));

/** The choices of a filter, which may also be left off. */
export const allOr = (codes) => [{ value: '', label: 'All' }, ...optionsOf(codes)];
