import { useNavigation } from '@react-navigation/native';
import { Button, Loaded, PendingCard, Stack, Text } from '../../components';
import { useCan, usePending } from '../../hooks';
import { useObservationsOfRecordQuery } from './api';
import { ObservationCard } from './ObservationCard';

const openFirst = (observations) => [
  ...observations.filter(({ status }) => status === 'open'),
  ...observations.filter(({ status }) => status !== 'open'),
];

/** The observations of one booking or DSR, for the page of that record. */
export function RecordObservations({ bookingId, dsrId }) {
  const navigation = useNavigation();
  const canRecord = useCan('record');
  const record = bookingId ? { bookingId } : { dsrId };
  const query = useObservationsOfRecordQuery(record);
  const pending = usePending(
    (item) => item.kind === 'observation' && item.dependsOn.includes(bookingId ?? dsrId),
  );

  function cards(observations) {
    if (observations.length === 0 && pending.length === 0) {
      return <Text tone="muted">No observations on this {bookingId ? 'booking' : 'DSR'}.</Text>;
    }
    return openFirst(observations).map((each) => <ObservationCard key={each.id} observation={each} />);
  }

  return (
    <Stack gap="ms">
      {pending.map((item) => (
        <PendingCard key={item.id} item={item} />
      ))}
      <Loaded query={query}>{cards}</Loaded>
      {canRecord && (
        <Button
          compact
          variant="outline"
          icon="outlined-flag"
          label="Raise observation"
          onPress={() => navigation.navigate('ObservationForm', record)}
        />
      )}
    </Stack>
  );
}
