import { labelOf } from '#core/labels.js';
import { StatusPill } from '../../components';
import { gapIn } from './wording';

/** How a submitted DSR compares with the system and with its reading, at a glance. */
export function OutcomePills({ dsr }) {
  const { differences, edited } = dsr;
  return (
    <>
      {differences.map((field) => (
        <StatusPill key={field} tone="danger" label={`${labelOf(field)} ${gapIn(dsr, field)}`} />
      ))}
      {differences.length === 0 && <StatusPill tone="success" icon="done-all" label="No differences" />}
      {edited.length > 0 && <StatusPill tone="info" icon="edit" label="Edited by PC" />}
    </>
  );
}
