import { countOf } from '#core/text.js';
import { StatusPill } from '../../components';

/** How a submitted DSR compares with the system and with its reading, at a glance. */
export function OutcomePills({ dsr: { differences, edited } }) {
  return (
    <>
      {differences.length > 0 ? (
        <StatusPill tone="danger" label={countOf(differences.length, 'difference')} />
      ) : (
        <StatusPill tone="success" icon="done-all" label="No differences" />
      )}
      {edited.length > 0 && <StatusPill tone="info" icon="edit" label="Edited by PC" />}
    </>
  );
}
