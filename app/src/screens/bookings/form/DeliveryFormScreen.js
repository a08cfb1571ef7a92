import { today } from '#core/days.js';
import { isDelivered, withDelivery } from '#core/sale.js';
import { delivery, deliveryProblems, futureDays } from '#core/schemas/sales.js';
import { DateField, Section } from '../../../components';
import { useCorrection, useForm, useTimeZone } from '../../../hooks';
import { dotted } from '../../../utils';
import { bookingPath } from '../api';
import { usePolicy } from '../usePolicy';
import { carOf } from '../wording';
import { VehicleNumberFields } from './CarFields';
import { DeliveredExchange } from './ExchangeSection';
import { onBooking } from './onBooking';
import { SaleForm } from './SaleForm';
import { useSave } from './useSave';
import { deliveryValues, priceProblems, soFar, toBody } from './values';

function DeliveryForm({ booking }) {
  const save = useSave();
  const refused = useCorrection();
  const policy = usePolicy(booking.outletId);
  const lastDay = today(useTimeZone(booking.outletId));
  const latest = deliveryValues(booking, lastDay);

  const form = useForm({
    initialValues: refused?.meta ?? latest,
    schema: delivery,
    toBody,
    validate: (values) => ({
      ...priceProblems(values),
      ...deliveryProblems(booking, toBody(values)),
      ...futureDays({ deliveryDate: values.deliveryDate, ndcDate: values.ndcDate }, lastDay),
    }),
    draftKey: refused ? undefined : `delivery/${booking.id}`,
    onSubmit({ revision, ...first }, meta) {
      // A first delivery overwrites nothing, so a correction made while it waited must not turn it back.
      const body = isDelivered(booking) ? { ...first, revision } : first;
      return save(booking, 'Delivery', {
        kind: 'delivery',
        url: `${bookingPath(booking.id)}/delivery`,
        body,
        meta,
      });
    },
  });

  const sale = withDelivery(booking, {
    ...soFar(form.values),
    deliveryDate: form.values.deliveryDate || lastDay,
  });
  return (
    <SaleForm
      {...{ form, latest, sale, policy }}
      stage="delivery"
      submitLabel="Save delivery"
      needsReason={isDelivered(booking)}
      afterLines={<DeliveredExchange booked={booking.exchange} sale={sale} policy={policy} />}
    >
      <Section title={booking.customerName} hint={dotted(booking.bookingNo, carOf(booking))}>
        <DateField name="deliveryDate" label="Delivery date" min={booking.bookingDate} max={lastDay} />
        <DateField
          optional
          name="ndcDate"
          label="NDC date"
          hint="When the no dues certificate was issued."
          max={lastDay}
        />
        <VehicleNumberFields />
      </Section>
    </SaleForm>
  );
}

export const DeliveryFormScreen = onBooking(DeliveryForm);
