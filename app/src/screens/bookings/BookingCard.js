import { formatDay } from '#core/days.js';
import { rupees } from '#core/money.js';
import { dues } from '#core/rules/dues.js';
import { dayOfSale, isDelivered, isVerificationMissing } from '#core/sale.js';
import { countOf } from '#core/text.js';
import { useNavigation } from '@react-navigation/native';
import { PendingBadge, RecordCard, StatusPill } from '../../components';
import { dotted } from '../../utils';
import { carOf } from './wording';

export const VerificationMissing = () => (
  <StatusPill tone="warning" icon="no-photography" label="Verification missing" />
);

export const OpenObservations = ({ count }) => (
  <StatusPill tone="danger" icon="flag" label={countOf(count, 'observation')} />
);

export function BookingCard({ booking, unsent }) {
  const navigation = useNavigation();
  const { id, customerName, bookingNo, status, vin, openObservations, outletName } = booking;
  const { due, paid } = dues(booking);
  const day = `${isDelivered(booking) ? 'Delivered' : 'Booked'} ${formatDay(dayOfSale(booking))}`;
  const flags = [
    unsent.length > 0 && <PendingBadge key="unsent" item={unsent[0]} />,
    openObservations > 0 && <OpenObservations key="open" count={openObservations} />,
    isVerificationMissing(booking) && <VerificationMissing key="unverified" />,
  ].filter(Boolean);

  return (
    <RecordCard
      title={customerName}
      subtitle={dotted(bookingNo, outletName)}
      pill={<StatusPill code={status} />}
      rows={[
        { icon: 'directions-car', text: dotted(carOf(booking), vin) },
        { icon: 'event', text: day },
        {
          icon: 'payments',
          text: `${rupees(paid)} paid${status === 'cancelled' ? '' : ` of ${rupees(due)}`}`,
        },
      ]}
      footer={flags.length > 0 && flags}
      onPress={() => navigation.navigate('BookingDetail', { id })}
    />
  );
}
