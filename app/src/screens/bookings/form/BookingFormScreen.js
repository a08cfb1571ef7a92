import { today } from '#core/days.js';
import { newSale, withCorrection } from '#core/sale.js';
import { bookingChange, futureDays, newBooking } from '#core/schemas/sales.js';
import { useState } from 'react';
import { ChoiceField, DateField, Section, TextField } from '../../../components';
import { useChosenOutlet, useCorrection, useForm, useOutlets } from '../../../hooks';
import { newId } from '../../../utils';
import { bookingPath } from '../api';
import { usePolicy } from '../usePolicy';
import { ModelFields, VehicleNumberFields } from './CarFields';
import { BookedExchange } from './ExchangeSection';
import { onBooking } from './onBooking';
import { SaleForm } from './SaleForm';
import { useSave } from './useSave';
import { bookingValues, priceProblems, soFar, toBody } from './values';

/** A new booking or, given `booking`, a correction of it. */
export function BookingFormScreen({ booking }) {
  const save = useSave();
  const refused = useCorrection();
  const outlets = useOutlets();
  const { defaultOutletId } = useChosenOutlet();
  const [id] = useState(() => booking?.id ?? refused?.recordId ?? newId());
  const todayAt = (outletId) => today(outlets.byId(outletId)?.timeZone);
  const blank = { outletId: defaultOutletId, bookingDate: todayAt(defaultOutletId) };
  const latest = bookingValues(booking ?? blank);

  const form = useForm({
    initialValues: refused?.meta ?? latest,
    schema: booking ? bookingChange : newBooking,
    toBody,
    validate: ({ outletId, bookingDate, ...values }) => ({
      ...priceProblems(values),
      ...futureDays({ bookingDate }, todayAt(outletId)),
    }),
    draftKey: refused ? undefined : `booking/${booking?.id ?? 'new'}`,
    onSubmit(body, meta) {
      const write = booking
        ? { kind: 'booking_correction', method: 'PATCH', url: bookingPath(id), body }
        : { kind: 'booking', url: '/bookings', body: { ...body, id } };
      return save({ id, ...body }, booking ? 'Correction' : 'Booking', { ...write, meta });
    },
  });

  const { outletId, bookingDate } = form.values;
  const policy = usePolicy(outletId);
  const typed = { ...soFar(form.values), bookingDate: bookingDate || blank.bookingDate };

  return (
    <SaleForm
      {...{ form, latest, policy }}
      stage="booking"
      sale={booking ? withCorrection(booking, typed) : newSale(typed)}
      submitLabel={booking ? 'Save correction' : 'Save booking'}
      needsReason={Boolean(booking)}
      afterLines={
        <>
          <BookedExchange />
          <Section title="Vehicle, if allotted">
            <VehicleNumberFields />
          </Section>
        </>
      }
    >
      <Section title="Booking">
        {outlets.mine.length > 1 && <ChoiceField name="outletId" label="Outlet" options={outlets.options} />}
        <TextField name="bookingNo" label="Booking number" autoCapitalize="characters" autoCorrect={false} />
        <DateField name="bookingDate" label="Booking date" max={todayAt(outletId)} />
        <TextField name="customerName" label="Customer name" autoCapitalize="words" autoCorrect={false} />
        <ModelFields policy={policy} />
      </Section>
    </SaleForm>
  );
}

export const BookingCorrectionScreen = onBooking(BookingFormScreen);
