import { Loaded } from '../../../components';
import { useBookingToEdit } from '../useBooking';

/** Makes a screen of a form that takes the `booking` named in its route. */
export const onBooking = (Form) =>
  function BookingLoader({ route }) {
    return (
      <Loaded query={useBookingToEdit(route.params.id)}>{(booking) => <Form booking={booking} />}</Loaded>
    );
  };
