import { oneRecord, pagedList, serverApi } from '../../store';

export const REPORT_PATH = '/reports/discounts';

export const { useDiscountReportQuery, useReportBookingsInfiniteQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    discountReport: oneRecord(build, REPORT_PATH),
    reportBookings: pagedList(build, `${REPORT_PATH}/bookings`),
  }),
});
