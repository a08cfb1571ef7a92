import { DSR_FIELDS } from '#core/dsr.js';
import { labelOf } from '#core/labels.js';
import { countOf } from '#core/text.js';
import { View } from 'react-native';
import { PendingBadge, RecordCard, Row, StatusPill, Text } from '../../../components';
import { dayTitle, figure } from '../wording';

const SHORT_LABELS = {
  dmsBookings: 'Bookings',
  cashTally: 'Cash',
  deliveries: 'Deliveries',
  ndcCount: 'NDC',
};

function Figures({ dsr: { extracted, differences } }) {
  return (
    <Row gap="md" wrap>
      {DSR_FIELDS.map((field) => (
        <View key={field}>
          <Text variant="caption" tone="muted">
            {SHORT_LABELS[field]}
          </Text>
          <Text variant="label" tone={differences.includes(field) ? 'danger' : 'text'}>
            {figure(field, extracted[field])}
          </Text>
        </View>
      ))}
    </Row>
  );
}

function Outcome({ dsr: { differences, edited } }) {
  const differing =
    differences.length === 1
      ? `${labelOf(differences[0])}: differs`
      : countOf(differences.length, 'difference');
  return (
    <>
      {differences.length > 0 ? (
        <StatusPill tone="danger" label={differing} />
      ) : (
        <StatusPill tone="success" icon="done-all" label="Matches the system" />
      )}
      {edited.length > 0 && <StatusPill tone="info" icon="edit" label="Edited by PC" />}
    </>
  );
}

function nextStep({ status, reading, rejectReason, replacedById }, { queued, canRecord }) {
  if (status === 'rejected') {
    return [
      { icon: 'feedback', tone: 'danger', text: rejectReason, lines: 3 },
      canRecord && !replacedById && { icon: 'photo-camera', text: 'Open it to retake the photo' },
    ];
  }
  if (status !== 'draft' || queued) return [];
  if (!canRecord) return [{ icon: 'schedule', text: 'Not submitted yet' }];
  const text = reading?.confidence > 0 ? 'Confirm the values and submit' : 'Enter the values and submit';
  return [{ icon: 'fact-check', tone: 'warning', text }];
}

/** `queued` is this DSR's submission, while it waits on this device. */
export function DsrCard({ dsr, queued, canRecord, onPress }) {
  const compared = ['pending_review', 'approved'].includes(dsr.status);
  return (
    <RecordCard
      title={dayTitle(dsr.reportDate)}
      subtitle={[dsr.outletName, dsr.submittedByName].filter(Boolean).join(' · ')}
      pill={queued ? <PendingBadge item={queued} /> : <StatusPill code={dsr.status} />}
      edge={dsr.status === 'draft' && !queued ? 'warning' : undefined}
      rows={nextStep(dsr, { queued, canRecord })}
      footer={compared && <Outcome dsr={dsr} />}
      onPress={onPress}
    >
      {compared && <Figures dsr={dsr} />}
    </RecordCard>
  );
}
