import { DiscountReportScreen } from './DiscountReportScreen';
import { ReportBookingsScreen } from './ReportBookingsScreen';

export const routes = [
  {
    name: 'DiscountReport',
    title: 'Discount report',
    path: 'discounts',
    component: DiscountReportScreen,
    drawer: { icon: 'donut-large', order: 60 },
  },
  {
    name: 'ReportBookings',
    title: 'Discounted bookings',
    path: 'discounts/bookings',
    component: ReportBookingsScreen,
  },
].map((route) => ({ ...route, can: 'report' }));
