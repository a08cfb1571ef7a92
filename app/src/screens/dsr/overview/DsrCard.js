import { DSR_FIELDS } from '#core/dsr.js';
import { Button, FigureRow, PendingBadge, RecordCard, Row, StatusPill } from '../../../components';
import { OutcomePills } from '../OutcomePills';
import { dayTitle, figure } from '../wording';

const COLUMNS = {
  dmsBookings: { label: 'Bookings' },
  cashTally: { label: 'Cash', share: 0.3 },
  deliveries: { label: 'Deliveries' },
  ndcCount: { label: 'NDC' },
};

function Figures({ dsr: { extracted, differences } }) {
  const figures = DSR_FIELDS.map((field) => ({
    ...COLUMNS[field],
    value: figure(field, extracted[field]),
    tone: differences.includes(field) ? 'danger' : 'text',
  }));
  return <FigureRow figures={figures} />;
}

/** `queued` is this DSR's submission or new photo, while it waits on this device. */
export function DsrCard({ dsr, queued, canRecord, onOpen, onRetake }) {
  const { status, rejectReason, replacedById } = dsr;
  const waitsOnMe = canRecord && !queued && !replacedById;
  const card = {
    title: dayTitle(dsr.reportDate),
    subtitle: dsr.outletName,
    pill: <StatusPill code={status} />,
  };

  if (status === 'draft') {
    return (
      <RecordCard
        {...card}
        pill={queued ? <PendingBadge item={queued} /> : card.pill}
        edge={waitsOnMe ? 'warning' : undefined}
        rows={[waitsOnMe && { icon: 'fact-check', tone: 'warning', text: 'Confirm the values and submit' }]}
        onPress={onOpen}
      />
    );
  }
  if (status === 'rejected') {
    const rows = [
      { icon: 'feedback', tone: replacedById ? 'muted' : 'danger', text: rejectReason, lines: 3 },
    ];
    if (!waitsOnMe) return <RecordCard {...card} rows={rows} onPress={onOpen} />;
    return (
      <RecordCard {...card} rows={rows} edge="danger">
        <Row>
          <Button compact grow variant="secondary" label="Open" onPress={onOpen} />
          <Button compact grow variant="outline" icon="photo-camera" label="Retake" onPress={onRetake} />
        </Row>
      </RecordCard>
    );
  }
  return (
    <RecordCard {...card} footer={<OutcomePills dsr={dsr} />} onPress={onOpen}>
      <Figures dsr={dsr} />
    </RecordCard>
  );
}
