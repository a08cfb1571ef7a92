import { doubtfulFields } from '#core/dsr.js';
import { countOf } from '#core/text.js';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useEffect } from 'react';
import { Button, FormProblems, IconRow, Notice, Row } from '../../../components';
import { ErrorSpots, useScrollToError } from '../../../components/fields/errorSpots';
import { usePending } from '../../../hooks';
import { isQueuedFor, QUEUED } from '../api';
import { BesideSheet } from '../sheet/BesideSheet';
import { DraftHeading } from './DraftHeading';
import { DraftNotices } from './DraftNotices';
import { Entries } from './Entries';
import { useConfirmForm } from './useConfirmForm';

const ON_ITS_WAY = {
  [QUEUED.submission]: {
    title: 'Confirmed on this device',
    message: 'It goes to your Team Leader when the connection returns.',
  },
  [QUEUED.photo]: {
    title: 'A new photo is waiting to be sent',
    message: 'You will confirm its values once it is read.',
  },
};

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
  const { scrollRef, spots } = useScrollToError(form);
  const queue = usePending({ kind: Object.values(QUEUED), state: ['pending', 'failed'] });
  const queued = !form.isSubmitting && queue.find(isQueuedFor(dsr));
  const unchecked = doubtfulFields(dsr.reading).filter((field) => !form.values.confirmed[field]);
  useEffect(() => navigation.setOptions({ title: 'Confirm DSR' }), [navigation]);

  const entries = (showField) => (
    <>
      <DraftNotices dsr={dsr} onShow={showField} />
      <ErrorSpots value={spots}>
        <Entries dsr={dsr} onShow={showField} />
      </ErrorSpots>
    </>
  );
  return (
    <FormikProvider value={form}>
      <BesideSheet
        dsr={dsr}
        query={query}
        scrollRef={scrollRef}
        toneOf={(field) => (unchecked.includes(field) ? 'warning' : 'success')}
        footer={!queued && <Footer dsr={dsr} form={form} unchecked={unchecked} />}
      >
        {({ photo, showField }) => (
          <>
            <DraftHeading dsr={dsr} disabled={Boolean(queued)} />
            {queued ? <Notice icon="cloud-queue" {...ON_ITS_WAY[queued.kind]} /> : entries(showField)}
            {photo}
          </>
        )}
      </BesideSheet>
    </FormikProvider>
  );
}
