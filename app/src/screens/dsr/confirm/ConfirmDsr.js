import { doubtfulFields } from '#core/dsr.js';
import { countOf } from '#core/text.js';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useEffect } from 'react';
import { Button, FormProblems, IconRow, Notice, Row } from '../../../components';
import { usePending } from '../../../hooks';
import { QUEUED } from '../api';
import { DsrHeading } from '../DsrHeading';
import { BesideSheet } from '../sheet/BesideSheet';
import { DraftNotices } from './DraftNotices';
import { Entries } from './Entries';
import { useConfirmForm } from './useConfirmForm';

function Footer({ dsr: { outletId, reportDate }, form, unchecked }) {
  const navigation = useNavigation();
  const retake = () => navigation.replace('DsrCapture', { outletId, reportDate, retake: 'true' });
  return (
    <>
      <FormProblems />
      {unchecked.length > 0 && form.submitCount === 0 && (
        <IconRow
          icon="warning-amber"
          tone="warning"
          text={`${countOf(unchecked.length, 'yellow value')} to check`}
        />
      )}
      <Row gap="ms">
        <Button variant="secondary" icon="replay" label="Retake" onPress={retake} />
        <Button grow label="Submit" busy={form.isSubmitting} onPress={form.submitForm} />
      </Row>
    </>
  );
}

/** The PC checks what was read against the paper, and submits. */
export function ConfirmDsr({ dsr, query }) {
  const navigation = useNavigation();
  const form = useConfirmForm(dsr);
  const waiting = usePending({ kind: QUEUED.submission, recordId: dsr.id, state: ['pending', 'failed'] });
  const queued = waiting.length > 0 && !form.isSubmitting;
  const unchecked = doubtfulFields(dsr.reading).filter((field) => !form.values.confirmed[field]);
  useEffect(() => navigation.setOptions({ title: 'Confirm DSR' }), [navigation]);

  const entries = (showField) => (
    <>
      <DraftNotices dsr={dsr} />
      <Entries dsr={dsr} onShow={showField} />
    </>
  );
  return (
    <FormikProvider value={form}>
      <BesideSheet
        dsr={dsr}
        query={query}
        toneOf={(field) => (unchecked.includes(field) ? 'warning' : 'success')}
        footer={!queued && <Footer dsr={dsr} form={form} unchecked={unchecked} />}
      >
        {({ photo, showField }) => (
          <>
            <DsrHeading dsr={dsr} />
            {queued ? (
              <Notice
                icon="cloud-queue"
                title="Confirmed on this device"
                message="It goes to your Team Leader when the connection returns."
              />
            ) : (
              entries(showField)
            )}
            {photo}
          </>
        )}
      </BesideSheet>
    </FormikProvider>
  );
}
