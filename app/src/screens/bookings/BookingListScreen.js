import { inPaise } from '#core/money.js';
import { BOOKING_STATUSES, searchable, searchTextOf } from '#core/sale.js';
import { ListFilters, PagedList, itemsOf } from '../../components';
import { useCan, useFilters, useOnline, useOutlets, usePending } from '../../hooks';
import { allOr } from '../../utils';
import { laterOf, useBookingPagesInfiniteQuery, useBookingsAtHandQuery } from './api';
import { BookingCard } from './BookingCard';
import { changesBooking, isNewBooking, isSaleWrite, withUnsent } from './unsent';

const STATUS_PILLS = {
  name: 'status',
  options: allOr(BOOKING_STATUSES),
};

/** The server's filters, for bookings that only this device can list. */
const passes = (booking, { q = '', from = '', to = '9', ...exact }) =>
  searchTextOf(booking).includes(searchable(q)) &&
  booking.bookingDate >= from &&
  booking.bookingDate <= to &&
  Object.entries(exact).every(([name, value]) => booking[name] === value);

/** Bookings not sent yet, then the server's. With no signal, those on the device are searched instead. */
function useListed(filters, unsent) {
  const query = useBookingPagesInfiniteQuery(filters);
  const isCutOff = !useOnline() || query.error?.status === 0;
  const atHand = useBookingsAtHandQuery(undefined, { skip: !isCutOff }).currentData;

  const entered = unsent
    .filter(isNewBooking)
    .map(({ recordId }) => withUnsent(undefined, unsent.filter(changesBooking(recordId))));
  const local = [...entered.reverse(), ...inPaise(atHand ?? [])].filter((each) => passes(each, filters));
  const byId = new Map(local.map((each) => [each.id, each]));
  for (const each of inPaise(itemsOf(query) ?? [])) byId.set(each.id, laterOf(each, byId.get(each.id)));
  const isKnown = byId.size > 0 || query.currentData || atHand;
  return { query, isCutOff, items: isKnown && [...byId.values()] };
}

function emptyList(filters, isCutOff) {
  if (isCutOff) {
    const hint = 'With no signal, only recent bookings and those awaiting delivery can be found.';
    return { icon: 'cloud-off', title: 'Not on this device', hint };
  }
  return Object.keys(filters).length > 0
    ? {
        icon: 'search-off',
        title: 'No booking matches',
        hint: 'Try part of a booking number, name or VIN, or clear a filter.',
      }
    : {
        icon: 'directions-car',
        title: 'No bookings yet',
        hint: 'Each sale shows here, from booking to gate-out.',
      };
}

export function BookingListScreen({ navigation }) {
  const [filters, setFilters] = useFilters();
  const outlets = useOutlets();
  const unsent = usePending(isSaleWrite);
  const { query, items, isCutOff } = useListed(filters, unsent);

  function card(booking) {
    const own = unsent.filter(changesBooking(booking.id));
    const outletName = outlets.mine.length > 1 && outlets.nameOf(booking.outletId);
    return <BookingCard booking={{ ...withUnsent(booking, own), outletName }} unsent={own} />;
  }
  const bar = (
    <ListFilters
      search="Number, name or VIN"
      values={filters}
      onChange={setFilters}
      pills={STATUS_PILLS}
      filters={[
        outlets.filter,
        { name: 'from', label: 'Booked from', type: 'date' },
        { name: 'to', label: 'Booked until', type: 'date' },
      ]}
    />
  );
  return (
    <PagedList
      query={query}
      items={items}
      filters={bar}
      empty={emptyList(filters, isCutOff)}
      add={useCan('record') && { label: 'New booking', onPress: () => navigation.navigate('BookingForm') }}
      renderItem={card}
    />
  );
}
