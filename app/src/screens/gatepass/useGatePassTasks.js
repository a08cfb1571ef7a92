import { useNavigation } from '@react-navigation/native';
import { usePending, useUser } from '../../hooks';
import { useGatePassesQuery } from './api';

const MOST_SHOWN = 3;

/** A PDF that was queued is read later, and matches nothing until someone confirms it. */
export function useGatePassTasks() {
  const navigation = useNavigation();
  const user = useUser();
  const { data } = useGatePassesQuery({ confirmed: 'false' });
  const unsent = usePending({ kind: 'gatePassConfirmation' }).map((item) => item.recordId);
  const waitsOnMe = ({ id, uploadedBy }) =>
    (user.role === 'pc' || uploadedBy === user.id) && !unsent.includes(id);

  return (data?.items ?? [])
    .filter(waitsOnMe)
    .slice(0, MOST_SHOWN)
    .map(({ id, customerName, vin }) => ({
      id,
      icon: 'receipt-long',
      title: 'Confirm a gate pass',
      subtitle: customerName ?? vin ?? 'Its values must be typed',
      onPress: () => navigation.navigate('GatePassDetail', { id }),
    }));
}
