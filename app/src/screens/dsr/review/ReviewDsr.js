import { DSR_FIELDS } from '#core/dsr.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Button, Notice, Stack } from '../../../components';
import { useCan, useTimeZone } from '../../../hooks';
import { RecordObservations } from '../../observations/RecordObservations';
import { BesideSheet } from '../sheet/BesideSheet';
import { Decisions } from './Decisions';
import { DsrVersions } from './DsrVersions';
import { FieldComparison } from './FieldComparison';
import { RecordsSheet } from './RecordsSheet';
import { ReviewHeading } from './ReviewHeading';
import { ReviewNotices } from './ReviewNotices';

/** A submitted DSR: the photo beside what was read, submitted and recorded. */
export function ReviewDsr({ dsr, query }) {
  const { outletId, reportDate, status, submittedAt } = dsr;
  const navigation = useNavigation();
  const timeZone = useTimeZone(outletId);
  const [recordsOf, setRecordsOf] = useState(null);
  const deciding = useCan('decide') && status === 'pending_review';
  const retaking = useCan('record') && status === 'rejected' && !dsr.replacedById;
  useEffect(() => navigation.setOptions({ title: deciding ? 'Review DSR' : 'DSR' }), [navigation, deciding]);

  const retake = () => navigation.replace('DsrCapture', { outletId, reportDate });
  const footer = deciding ? (
    <Decisions dsr={dsr} />
  ) : (
    retaking && <Button icon="photo-camera" label="Retake" onPress={retake} />
  );

  return (
    <BesideSheet
      dsr={dsr}
      query={query}
      footer={footer}
      toneOf={(field) => (dsr.differences.includes(field) ? 'danger' : 'info')}
    >
      {({ photo, showField }) => (
        <>
          <ReviewHeading dsr={dsr} timeZone={timeZone} />
          <ReviewNotices dsr={dsr} timeZone={timeZone} onShow={showField} onOpenRecords={setRecordsOf} />
          {photo}
          {submittedAt ? (
            <Stack gap="sm">
              {DSR_FIELDS.map((field) => (
                <FieldComparison
                  key={field}
                  dsr={dsr}
                  field={field}
                  onShow={showField}
                  onOpenRecords={setRecordsOf}
                />
              ))}
            </Stack>
          ) : (
            <Notice message="The outlet has not submitted this DSR yet." />
          )}
          <DsrVersions dsr={dsr} timeZone={timeZone} />
          {Boolean(submittedAt) && <RecordObservations dsrId={dsr.id} />}
          {recordsOf && <RecordsSheet dsr={dsr} field={recordsOf} onClose={() => setRecordsOf(null)} />}
        </>
      )}
    </BesideSheet>
  );
}
