import { SYSTEM_DEFINITIONS } from '#core/dsr.js';
import { labelOf } from '#core/labels.js';
import { formatRupees } from '#core/money.js';
import { useNavigation } from '@react-navigation/native';
import { Divider, KeyValue, LinkRow, Sheet, Stack, StatusPill, Text } from '../../../components';
import { dotted } from '../../../utils';
import { figure } from '../wording';

const CHANGES = {
  added: { label: 'Added since submission', icon: 'add' },
  changed: { label: 'Changed since submission', icon: 'edit' },
  removed: { label: 'No longer counts', icon: 'remove' },
};

function RecordRow({ record, change, onPress }) {
  const { customerName, bookingNo, model, amount, refund, cancelled } = record;
  const subtitle = dotted(bookingNo, model, refund && 'Refund', cancelled && 'Cancelled');
  const right = amount !== undefined && (
    <Text variant="label">{formatRupees(refund ? -amount : amount)}</Text>
  );
  return (
    <Stack gap="xs">
      <LinkRow title={customerName} subtitle={subtitle} right={right} onPress={onPress} />
      {change && <StatusPill tone="warning" {...CHANGES[change]} />}
    </Stack>
  );
}

/** The bookings or payments behind one system value. */
export function RecordsSheet({ dsr, field, onClose }) {
  const navigation = useNavigation();
  const ofField = (records) => records.filter((record) => record.field === field);
  const changes = ofField(dsr.changesSinceSubmission);
  const records = [...ofField(dsr.records), ...changes.filter(({ change }) => change === 'removed')];

  function open({ bookingId }) {
    onClose();
    navigation.navigate('BookingDetail', { id: bookingId });
  }
  return (
    <Sheet visible title={`${labelOf(field)} in the system`} onClose={onClose}>
      <Text variant="small" tone="muted">
        {SYSTEM_DEFINITIONS[field]}
      </Text>
      {records.length === 0 && <Text>Nothing is recorded for this day.</Text>}
      {records.map((record) => (
        <RecordRow
          key={record.id}
          record={record}
          change={changes.find(({ id }) => id === record.id)?.change}
          onPress={() => open(record)}
        />
      ))}
      <Divider />
      {changes.length > 0 && (
        <KeyValue label="At submission" value={figure(field, dsr.systemAtSubmission[field])} />
      )}
      <KeyValue
        strong
        label={dsr.status === 'approved' ? 'Frozen at approval' : 'Total'}
        value={figure(field, dsr.system[field])}
      />
    </Sheet>
  );
}
