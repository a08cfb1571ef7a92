import { atField } from './refusal.js';

export default {
  bookingNoTaken: [
    409,
    (number) => atField('bookingNo', `This outlet already has a booking numbered ${number}`),
  ],
  staleRevision: [
    409,
    (revision) => ({
      message: 'This booking was changed after you opened it. Check its latest revision, then save again',
      revision,
    }),
  ],
  bookingCancelled: [409, 'This booking is cancelled, so it cannot be changed or verified'],
  alreadyDelivered: [409, 'This car has been delivered or has left the gate, so it cannot be cancelled'],
  cannotMove: [
    409,
    () =>
      atField(
        'outletId',
        'This booking already has a delivery, payment or observation, so it cannot move to another outlet',
      ),
  ],
  bookedAfterDelivery: [400, () => atField('bookingDate', 'The booking cannot be after its delivery date')],
  exchangeAfterDelivery: [
    409,
    () =>
      atField('exchange.oldVehicle', 'This car is delivered. Add the trade-in by correcting the delivery'),
  ],
  alreadyVoided: [409, 'This payment is already voided'],
};
