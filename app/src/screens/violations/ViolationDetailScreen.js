import { labelOf } from '#core/labels.js';
import { violationMove } from '#core/schemas/violations.js';
import { mayMove, nextStatuses } from '#core/violations.js';
import { Button, FormDialog, Loaded, Row, TextField } from '../../components';
import { ThreadScreen, useDecision } from '../../components/thread';
import { useUser } from '../../hooks';
import { useMoveViolationMutation, useViolationQuery, violationPath } from './api';
import { ViolationFacts } from './ViolationFacts';

const MOVES = {
  under_review: { label: 'Start review', message: 'Every outlet named will see that it is under review.' },
  upheld: { label: 'Uphold', message: 'The violation is confirmed. This decision is final.' },
  dismissed: {
    label: 'Dismiss',
    message: 'There was no violation. This decision is final.',
    variant: 'secondary',
  },
};

function MoveDialog({ id, status, onClose }) {
  const [move] = useMoveViolationMutation();
  return (
    <FormDialog
      visible
      title={MOVES[status].label}
      message={MOVES[status].message}
      submitLabel="Confirm"
      initialValues={{ status, comment: '' }}
      draftKey={`${status}/${id}`}
      schema={violationMove}
      onSubmit={(body) => move({ id, ...body }).unwrap()}
      onClose={onClose}
    >
      <TextField name="comment" label="Note" optional multiline />
    </FormDialog>
  );
}

function Violation({ query, violation }) {
  const { id, type, status, raisedFromId } = violation;
  const { dialog, opener, close } = useDecision();
  const moves = mayMove(useUser(), violation) ? nextStatuses(status) : [];
  const buttons = moves.length > 0 && (
    <Row>
      {moves.map((next) => (
        <Button
          key={next}
          grow
          compact
          label={MOVES[next].label}
          variant={MOVES[next].variant}
          onPress={opener(next)}
        />
      ))}
    </Row>
  );
  return (
    <>
      <ThreadScreen
        query={query}
        path={violationPath(id)}
        outletId={raisedFromId}
        about={`violation: ${labelOf(type)}`}
        facts={<ViolationFacts violation={violation}>{buttons}</ViolationFacts>}
      />
      {dialog && <MoveDialog id={id} status={dialog} onClose={close} />}
    </>
  );
}

export function ViolationDetailScreen({ route }) {
  const query = useViolationQuery(route.params.id);
  return (
    <Loaded query={query}>
      {(violation) => <Violation key={violation.id} query={query} violation={violation} />}
    </Loaded>
  );
}
