import { formatInstant } from '#core/days.js';
import { isTemporary } from '#core/failures.js';
import { labelOf } from '#core/labels.js';
import { useNavigation } from '@react-navigation/native';
import { Button, Notice, PendingBadge, ProgressBar, RecordCard, Row, Text } from '../../components';
import { useOutboxActions } from '../../hooks';

/** `priceLines.0.amount` as "Price lines 1, Amount". */
const placeOf = (path) =>
  path
    .split('.')
    .map((part) => (/^\d+$/.test(part) ? ` ${Number(part) + 1}` : `, ${labelOf(part)}`))
    .join('')
    .slice(2);

function Reason({ error }) {
  const details = Object.entries(error.fields ?? {}).filter(([, message]) => message !== error.message);
  return (
    <Notice tone="danger" message={error.message}>
      {details.map(([path, message]) => (
        <Text key={path} variant="small" tone="danger">
          {path ? `${placeOf(path)}: ${message}` : message}
        </Text>
      ))}
    </Notice>
  );
}

export function OutboxCard({ item }) {
  const navigation = useNavigation();
  const { retry, setAside } = useOutboxActions();
  const { id, state, error, correct } = item;
  // After a timeout or a server fault the write may have arrived, so only a refusal can be edited.
  const correctable = correct && error && !isTemporary(error);
  const openForm = () => navigation.navigate(correct.screen, { ...correct.params, correcting: id });

  return (
    <RecordCard
      title={item.label}
      subtitle={formatInstant(item.createdAt)}
      pill={<PendingBadge item={item} />}
      rows={[
        {
          icon: 'attach-file',
          text: item.files.length > 0 && `${item.files.length} ${item.files.length === 1 ? 'file' : 'files'}`,
        },
        { icon: 'notes', text: item.body.text },
        { icon: 'schedule', text: item.heldBy && `Goes after “${item.heldBy}” is corrected.` },
      ]}
    >
      {item.progress > 0 && <ProgressBar label={`Sending ${item.label}`} fraction={item.progress} />}
      {error && <Reason error={error} />}
      {state !== 'pending' && (
        <Row wrap>
          {correctable && <Button compact icon="edit" label="Correct" onPress={openForm} />}
          {state !== 'held' && (
            <Button compact variant="outline" icon="refresh" label="Retry" onPress={() => retry(id)} />
          )}
          {state !== 'set_aside' && (
            <Button compact variant="text" label="Set aside" onPress={() => setAside(id)} />
          )}
        </Row>
      )}
    </RecordCard>
  );
}
