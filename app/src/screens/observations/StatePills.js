import { Row, StatusPill } from '../../components';
import { resolutionTitle } from '../../components/thread';
import { dueOf, turnOf } from './wording';

/** Where an observation stands: whose turn it is and when it is due, or how it ended. */
export function StatePills({ observation }) {
  const open = observation.status === 'open';
  return (
    <Row wrap>
      {open && <StatusPill {...turnOf(observation)} />}
      {open && <StatusPill {...dueOf(observation)} />}
      {!open && <StatusPill code="resolved" label={resolutionTitle(observation)} />}
      {observation.corrected && <StatusPill code="corrected" />}
      {observation.selfResolved && <StatusPill tone="warning" icon="person-pin" label="Own entry" />}
      {Boolean(observation.violationId) && <StatusPill tone="danger" icon="gavel" label="Violation" />}
    </Row>
  );
}
