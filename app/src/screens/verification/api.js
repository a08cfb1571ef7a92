import { oneRecord, serverApi } from '../../store';

export const { useVerificationsQuery, useVerifiedBookingQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    verifications: oneRecord(build, '/verifications'),
    verifiedBooking: oneRecord(build, (id) => `/bookings/${id}`),
  }),
});
