import { BookingListScreen } from './BookingListScreen';
import { BookingDetailScreen } from './detail/BookingDetailScreen';
import { BookingCorrectionScreen, BookingFormScreen } from './form/BookingFormScreen';
import { DeliveryFormScreen } from './form/DeliveryFormScreen';
import { PaymentFormScreen } from './form/PaymentFormScreen';
import { TAB_NAMES } from './wording';

export { offlineData } from './api';

const form = (name, title, path, component) => ({ name, title, path, component, can: 'record' });
const tabPaths = Object.fromEntries(TAB_NAMES.map((name) => [name, name.toLowerCase()]));

export const routes = [
  {
    name: 'BookingList',
    title: 'Bookings',
    path: 'bookings',
    component: BookingListScreen,
    drawer: { icon: 'directions-car', order: 30 },
  },
  form('BookingForm', 'New booking', 'bookings/new', BookingFormScreen),
  form('BookingCorrection', 'Correct booking', 'bookings/:id/correct', BookingCorrectionScreen),
  form('DeliveryForm', 'Delivery', 'bookings/:id/delivery', DeliveryFormScreen),
  form('PaymentForm', 'Payment', 'bookings/:id/payment', PaymentFormScreen),
  {
    name: 'BookingDetail',
    title: 'Booking',
    path: { path: 'bookings/:id', screens: tabPaths },
    component: BookingDetailScreen,
  },
];
