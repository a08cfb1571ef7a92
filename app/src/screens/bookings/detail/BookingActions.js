import { dues } from '#core/rules/dues.js';
import { isDelivered } from '#core/sale.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, LinkRow, ReasonDialog, Row, Sheet } from '../../../components';
import { palette, space } from '../../../constants/tokens';
import { useCan, useSubmit } from '../../../hooks';
import { showSaved } from '../../../utils';
import { bookingPath } from '../api';

/** What can be done with the booking as it stands, the likeliest first. */
function actionsFor(booking) {
  const variant = dues(booking).balance === 0 ? 'outline' : 'primary';
  const payment = { label: 'Add payment', icon: 'payments', screen: 'PaymentForm', variant };
  if (booking.status === 'cancelled') return [{ ...payment, label: 'Add refund' }];
  const delivered = isDelivered(booking);
  return [
    !delivered && { label: 'Record delivery', icon: 'vpn-key', screen: 'DeliveryForm' },
    !booking.verified && { label: 'Verify vehicle', icon: 'photo-camera', screen: 'VerificationWizard' },
    payment,
    delivered && { label: 'Correct delivery', icon: 'edit-note', screen: 'DeliveryForm' },
    { label: 'Correct booking', icon: 'edit', screen: 'BookingCorrection' },
    booking.status === 'booked' && { label: 'Cancel booking', icon: 'block', dialog: 'cancel' },
  ].filter(Boolean);
}

export function BookingActions({ booking, atFoot }) {
  const { id, bookingNo } = booking;
  const navigation = useNavigation();
  const submit = useSubmit();
  const paddingBottom = useSafeAreaInsets().bottom + space.sm;
  const [shown, setShown] = useState();
  if (!useCan('record')) return null;

  const [main, ...others] = actionsFor(booking);
  const close = () => setShown(undefined);
  function start({ screen, dialog }) {
    setShown(dialog);
    if (screen) navigation.navigate(screen, { id });
  }
  async function cancel(reason) {
    const write = { kind: 'cancellation', url: `${bookingPath(id)}/cancel`, body: { reason } };
    const { sent } = await submit({ ...write, label: `Cancellation: ${bookingNo}`, dependsOn: id });
    showSaved(sent, 'Booking cancelled');
  }

  return (
    <Row style={atFoot && [styles.foot, { paddingBottom }]}>
      {others.length > 0 && (
        <Button compact variant="secondary" icon="more-horiz" label="More" onPress={() => setShown('more')} />
      )}
      <Button
        compact
        grow={atFoot}
        variant={main.variant}
        icon={main.icon}
        label={main.label}
        onPress={() => start(main)}
      />
      <Sheet visible={shown === 'more'} title={`Booking ${bookingNo}`} onClose={close}>
        {others.map((action) => (
          <LinkRow key={action.label} icon={action.icon} title={action.label} onPress={() => start(action)} />
        ))}
      </Sheet>
      <ReasonDialog
        visible={shown === 'cancel'}
        title="Cancel this booking?"
        message="This cannot be undone. Its lines, payments and observations stay on record."
        submitLabel="Cancel booking"
        cancelLabel="Keep it"
        onSubmit={cancel}
        onClose={close}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  foot: {
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
});
