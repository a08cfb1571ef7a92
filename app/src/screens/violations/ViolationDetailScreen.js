import { labelOf } from '#core/labels.js';
import { violationMove } from '#core/schemas/violations.js';
import { mayMove, nextStatuses } from '#core/violations.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Button,
  Card,
  Divider,
  FormDialog,
  IconRow,
  KeyValue,
  LinkRow,
  Loaded,
  Row,
  StatusPill,
  Text,
  TextField,
} from '../../components';
import { ThreadScreen } from '../../components/thread';
import { useUser } from '../../hooks';
import { useMoveViolationMutation, useViolationQuery, violationPath } from './api';

const MOVES = {
  under_review: { label: 'Start review', message: 'Every outlet named will see that it is under review.' },
  upheld: { label: 'Uphold', message: 'The violation is confirmed. This decision is final.' },
  dismissed: {
    label: 'Dismiss',
    message: 'There was no violation. This decision is final.',
    variant: 'secondary',
  },
};

function Facts({ violation, children }) {
  const navigation = useNavigation();
  const { type, status, description, outletIds, outletNames, raisedFromId, bookingId, observationId } =
    violation;
  const raisedFrom = outletNames[outletIds.indexOf(raisedFromId)];
  const waitsForOthers = nextStatuses(status).length > 0 && !children;
  return (
    <Card>
      <Row spread align="flex-start">
        <Text variant="heading">{labelOf(type)}</Text>
        <StatusPill code={status} />
      </Row>
      <Text selectable>{description}</Text>
      <Divider />
      <KeyValue label="Outlets" value={outletNames.join(', ')} />
      <KeyValue label="Raised by" value={`${violation.raisedByName}, ${raisedFrom}`} />
      {violation.bookingElsewhere && <KeyValue label="Booking" value="At another outlet" />}
      {bookingId && (
        <LinkRow
          icon="directions-car"
          title={`Booking ${violation.bookingNo}`}
          subtitle={violation.customerName}
          onPress={() => navigation.push('BookingDetail', { id: bookingId })}
        />
      )}
      {observationId && (
        <LinkRow
          icon="flag"
          title="Observation"
          subtitle="This violation was made from it"
          onPress={() => navigation.push('ObservationDetail', { id: observationId })}
        />
      )}
      {waitsForOthers && (
        <IconRow icon="hourglass-empty" text={`A Team Leader of ${raisedFrom} decides this.`} />
      )}
      {children}
    </Card>
  );
}

function MoveDialog({ id, status, onClose }) {
  const [move] = useMoveViolationMutation();
  return (
    <FormDialog
      visible
      title={MOVES[status].label}
      message={MOVES[status].message}
      submitLabel="Confirm"
      initialValues={{ status, comment: '' }}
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
  const [moveTo, setMoveTo] = useState(null);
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
          onPress={() => setMoveTo(next)}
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
        facts={<Facts violation={violation}>{buttons}</Facts>}
      />
      {moveTo && <MoveDialog id={id} status={moveTo} onClose={() => setMoveTo(null)} />}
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
