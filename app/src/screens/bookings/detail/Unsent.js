import { useNavigation } from '@react-navigation/native';
import { Blank, Card, LinkRow, PendingBadge, Row } from '../../../components';
import { isNewBooking } from '../unsent';

/** What the page already shows, though the server has not accepted it yet. A refused write opens in its form. */
export function UnsentWrites({ items }) {
  const navigation = useNavigation();
  if (items.length === 0) return null;

  function open({ id, state, correct }) {
    if (state === 'parked' && correct)
      navigation.navigate(correct.screen, { ...correct.params, correcting: id });
    else navigation.navigate('Outbox');
  }
  return (
    <Card edge="warning">
      {items.map((item) => (
        <LinkRow
          key={item.id}
          title={item.label.split(':')[0]}
          right={
            <Row>
              <PendingBadge item={item} />
            </Row>
          }
          onPress={() => open(item)}
        />
      ))}
    </Card>
  );
}

/** For what only the server knows of a booking. */
export const OnceSent = ({ booking, hint, children }) =>
  booking.unsent.some(isNewBooking) ? (
    <Blank icon="cloud-queue" title="Not sent yet" hint={hint} />
  ) : (
    children
  );
