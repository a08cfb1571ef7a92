import { DSR_FIELDS } from '#core/dsr.js';
import { StyleSheet, View } from 'react-native';
import { Button, PendingBadge, RecordCard, Row, StatusPill, Text } from '../../../components';
import { widths } from '../../../constants/tokens';
import { OutcomePills } from '../OutcomePills';
import { dayTitle, figure } from '../wording';

const SHORT_LABELS = {
  dmsBookings: 'Bookings',
  cashTally: 'Cash',
  deliveries: 'Deliveries',
  ndcCount: 'NDC',
};

function Figures({ dsr: { extracted, differences } }) {
  return (
    <Row wrap style={styles.figures}>
      {DSR_FIELDS.map((field) => (
        <View key={field} style={field === 'cashTally' ? styles.amount : styles.count}>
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

// Fixed shares keep the figures in columns from card to card.
const styles = StyleSheet.create({
  figures: { maxWidth: widths.dialog },
  count: { flexGrow: 1 },
  amount: { minWidth: '36%' },
});
