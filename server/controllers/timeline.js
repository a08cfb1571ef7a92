import { bookings } from '../models/bookings.js';
import { timelinePage } from '../models/timeline.js';

export const listTimeline = (context, query) => timelinePage(context, query);

export async function listBookingTimeline(context, query) {
  await bookings.get(context, query.bookingId);
  return timelinePage(context, query);
}
