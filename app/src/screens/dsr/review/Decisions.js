import { dsrMismatch } from '#core/rules/dsrMismatch.js';
import { inPaise } from '#core/money.js';
import { dsrRejection } from '#core/schemas/dsr.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import {
  Button,
  ConfirmDialog,
  FormDialog,
  IconRow,
  Notice,
  Pills,
  Row,
  Text,
  TextField,
} from '../../../components';
import { useOnline } from '../../../hooks';
import { showToast, withoutBlanks } from '../../../utils';
import { useApproveDsrMutation, useLazyWaitingDsrsQuery, useRejectDsrMutation } from '../api';

const USUAL_REASONS = [
  'The photo cannot be read',
  'Wrong sheet or day',
  'The sheet is not signed',
  'Values differ from the sheet',
];

/** Moves on to the oldest DSR that still waits, among those that the list was showing. */
function useMoveOn(dsr) {
  const navigation = useNavigation();
  const { outletId, from, to } = useRoute().params;
  const [findWaiting] = useLazyWaitingDsrsQuery();
  const filters = withoutBlanks({ outletId, from, to });

  return async function moveOn(outcome) {
    const next = (await findWaiting(filters)).data?.items.find(({ id }) => id !== dsr.id);
    showToast(next ? `${outcome}. This is the next DSR.` : outcome);
    if (!navigation.isFocused()) return;
    if (next) navigation.replace('DsrDetail', { ...filters, id: next.id });
    else navigation.popTo('DsrList', { ...filters, status: 'pending_review' });
  };
}

function Consequence({ finding }) {
  if (!finding)
    return <Notice tone="success" title="All four values match" message="No observation will be raised." />;
  return (
    <Notice tone="warning" icon="flag" title="This raises one DSR mismatch observation">
      {finding.reasons.map((reason) => (
        <Text key={reason} variant="small" tone="warning">
          {reason}
        </Text>
      ))}
    </Notice>
  );
}

export function Decisions({ dsr }) {
  const online = useOnline();
  const [asking, setAsking] = useState(null);
  const [approve] = useApproveDsrMutation();
  const [reject] = useRejectDsrMutation();
  const moveOn = useMoveOn(dsr);
  const [finding] = dsrMismatch(inPaise(dsr.extracted), inPaise(dsr.system));
  const close = () => setAsking(null);

  async function onApprove() {
    await approve({ id: dsr.id, system: dsr.system }).unwrap();
    await moveOn(finding ? 'Approved, mismatch raised' : 'Approved');
  }
  async function onReject({ reason }) {
    await reject({ id: dsr.id, reason }).unwrap();
    await moveOn('Rejected');
  }

  return (
    <>
      {!online && <IconRow icon="cloud-off" text="Approving and rejecting need a connection." />}
      <Row gap="ms">
        <Button
          grow
          variant="secondary"
          icon="close"
          label="Reject"
          disabled={!online}
          onPress={() => setAsking('reject')}
        />
        <Button grow icon="check" label="Approve" disabled={!online} onPress={() => setAsking('approve')} />
      </Row>
      <ConfirmDialog
        visible={asking === 'approve'}
        title="Approve this DSR?"
        message="You confirm that the submitted values are what the signed sheet says."
        confirmLabel={finding ? 'Approve and raise' : 'Approve DSR'}
        onConfirm={onApprove}
        onClose={close}
      >
        <Consequence finding={finding} />
      </ConfirmDialog>
      <FormDialog
        visible={asking === 'reject'}
        title="Reject this DSR?"
        message="The PC sees your reason and sends a new photo. If the sheet only differs from the system, approve it: that raises the observation."
        submitLabel="Reject DSR"
        initialValues={{ reason: '' }}
        schema={dsrRejection}
        onSubmit={onReject}
        onClose={close}
      >
        {({ values, setFieldValue }) => (
          <>
            <Pills
              label="Usual reasons"
              options={USUAL_REASONS.map((reason) => ({ value: reason, label: reason }))}
              value={values.reason}
              onChange={(reason) => setFieldValue('reason', reason)}
            />
            <TextField multiline name="reason" label="Reason" />
          </>
        )}
      </FormDialog>
    </>
  );
}
