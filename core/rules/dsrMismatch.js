import { differingFields, formatFigure } from '../dsr.js';
import { labelOf } from '../labels.js';
import { findingOf } from './finding.js';

/** Any difference between the sheet and the system raises one finding, which lists them all. */
export function dsrMismatch(extracted, system) {
  const fields = differingFields(extracted, system);
  const listed = (values) =>
    fields.map((field) => `${labelOf(field)} ${formatFigure(field, values[field])}`).join('; ');
  const reasonFor = (field) =>
    `${labelOf(field)}: the sheet says ${formatFigure(field, extracted[field])}, ` +
    `the system has ${formatFigure(field, system[field])}.`;
  return findingOf('dsr_mismatch', {
    expected: listed(system),
    actual: listed(extracted),
    amount: Math.abs(extracted.cashTally - system.cashTally) || null,
    reasons: fields.map((field) => ({ key: field, text: reasonFor(field) })),
  });
}
