import { isDiscountRule } from '#core/observations.js';
import { reopening } from '#core/schemas/observations.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, ConfirmDialog, FormDialog, Loaded, TextField } from '../../components';
import { ThreadScreen } from '../../components/thread';
import { useCan, useOnline } from '../../hooks';
import { showToast } from '../../utils';
import {
  observationPath,
  useConvertObservationMutation,
  useObservationQuery,
  useReopenObservationMutation,
} from './api';
import { Evidence } from './Evidence';
import { NextObservation } from './NextObservation';
import { ObservationFacts } from './ObservationFacts';
import { ResolveDialog } from './ResolveDialog';
import { recordTitle, ruleTitle } from './wording';

function ReopenDialog({ id, onClose }) {
  const [reopen] = useReopenObservationMutation();
  return (
    <FormDialog
      visible
      title="Reopen observation"
      message="The earlier resolution stays in the conversation, and the time allowed starts again."
      submitLabel="Mark open"
      initialValues={{ comment: '' }}
      draftKey={`reopen/${id}`}
      schema={reopening}
      onSubmit={(body) => reopen({ id, ...body }).unwrap()}
      onClose={onClose}
    >
      <TextField
        name="comment"
        label="Reopening comment"
        placeholder="What is still to be settled"
        multiline
        autoFocus
      />
    </FormDialog>
  );
}

function ConvertDialog({ id, onClose }) {
  const navigation = useNavigation();
  const [convert] = useConvertObservationMutation();
  return (
    <ConfirmDialog
      visible
      title="Convert to violation"
      message="This raises an unauthorized discount violation, linked to this observation. A violation can be dismissed, but never taken back."
      confirmLabel="Convert"
      onConfirm={async () => navigation.push('ViolationDetail', { id: (await convert({ id }).unwrap()).id })}
      onClose={onClose}
    />
  );
}

function Observation({ query, observation }) {
  const { id, rule, status, outletId, violationId } = observation;
  const canDecide = useCan('decide');
  const online = useOnline();
  const [dialog, setDialog] = useState(null);
  const [justResolved, setJustResolved] = useState(false);
  const close = () => setDialog(null);
  const opener = (name) => () =>
    online ? setDialog(name) : showToast('This needs a connection. You can still comment.', 'warning');

  const facts = (
    <>
      <ObservationFacts observation={observation} />
      <Evidence observation={observation}>
        {canDecide && isDiscountRule(rule) && !violationId && (
          <Button
            compact
            variant="outline"
            icon="gavel"
            label="Convert to violation"
            onPress={opener('convert')}
          />
        )}
      </Evidence>
    </>
  );
  const action =
    status === 'open' ? (
      <Button compact icon="check" label="Resolve" onPress={opener('resolve')} />
    ) : (
      <Button compact variant="outline" icon="lock-open" label="Reopen" onPress={opener('reopen')} />
    );

  return (
    <>
      <ThreadScreen
        query={query}
        path={observationPath(id)}
        outletId={outletId}
        about={`${ruleTitle(rule)}, ${recordTitle(observation)}`}
        facts={facts}
        banner={canDecide && <NextObservation id={id} offered={justResolved && status === 'resolved'} />}
        action={canDecide && action}
      />
      {dialog === 'resolve' && (
        <ResolveDialog observation={observation} onResolved={() => setJustResolved(true)} onClose={close} />
      )}
      {dialog === 'reopen' && <ReopenDialog id={id} onClose={close} />}
      {dialog === 'convert' && <ConvertDialog id={id} onClose={close} />}
    </>
  );
}

export function ObservationDetailScreen({ route }) {
  const query = useObservationQuery(route.params.id);
  return (
    <Loaded query={query}>
      {(observation) => <Observation key={observation.id} query={query} observation={observation} />}
    </Loaded>
  );
}
