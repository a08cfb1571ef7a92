import { inPaise } from '#core/money.js';
import { useMemo, useState } from 'react';
import { useCorrection, useDelivered, useOnline, usePending } from '../../hooks';
import { laterOf, useBookingQuery, useBookingsAtHandQuery } from './api';
import { changesBooking, isNewBooking, withUnsent } from './unsent';

/** Writes that the server has accepted since the booking was last read. */
function useJustSent(id, readAt = 0) {
  const [sent, setSent] = useState([]);
  useDelivered((item) => {
    const sentAt = Date.now();
    if (changesBooking(id)(item)) setSent((earlier) => [...earlier, { ...item, sentAt }]);
  });
  return useMemo(() => sent.filter(({ sentAt }) => sentAt > readAt), [sent, readAt]);
}

function useWithUnsent(id, unsent) {
  const query = useBookingQuery(id, { skip: unsent.some(isNewBooking) });
  const atHand = useBookingsAtHandQuery(undefined, { skip: useOnline() && query.error?.status !== 0 });
  const saved = laterOf(
    query.currentData,
    atHand.currentData?.find((booking) => booking.id === id),
  );
  const justSent = useJustSent(id, query.fulfilledTimeStamp);

  const booking = useMemo(() => {
    const sale = withUnsent(inPaise(saved), [...justSent, ...unsent]);
    const isAudited = justSent.length + unsent.length === 0;
    return sale && { ...sale, unsent, audit: isAudited ? sale.audit : undefined };
  }, [saved, justSent, unsent]);

  // For a moment a write is neither queued nor sent, and a form open on its booking must not close.
  const [latest, setLatest] = useState(booking);
  if (booking && booking !== latest) setLatest(booking);
  return { ...query, currentData: booking ?? latest };
}

/** A booking's query. Its data is in paise, with this device's `unsent` writes applied. */
export const useBooking = (id) => useWithUnsent(id, usePending(changesBooking(id)));

/** The same for a form: without the form's own write, and those queued behind it. */
export function useBookingToEdit(id) {
  const correction = useCorrection();
  const queued = usePending(changesBooking(id)).map((item) => item.id);
  const [earlier] = useState(correction ? queued.slice(0, queued.indexOf(correction.id)) : queued);
  const unsent = usePending((item) => earlier.includes(item.id));
  return useWithUnsent(id, unsent);
}
