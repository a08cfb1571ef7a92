import { oneRecord, pagedList, serverApi } from '../../store';

const AT_HAND = [{ limit: 50 }, { status: 'booked', limit: 100 }];

export const bookingPath = (id) => `/bookings/${id}`;

/** Of two copies of a booking, either of which may be missing, the first unless the other is a later revision. */
export const laterOf = (copy, other) => (!copy || other?.revision > copy.revision ? other : copy);

const policyRequest = (outletId) => ({ url: '/policy', params: { outletId }, reference: true });

const salesApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    bookingPages: pagedList(build, '/bookings'),
    booking: oneRecord(build, bookingPath),
    bookingTimeline: pagedList(build, (id) => `${bookingPath(id)}/timeline`),
    bookingRevisions: pagedList(build, (id) => `${bookingPath(id)}/revisions`),
    outletPolicy: oneRecord(build, policyRequest),

    /** The newest bookings and those awaiting delivery, which open with no signal even if never opened before. */
    bookingsAtHand: build.query({
      async queryFn(_argument, _store, _options, read) {
        const pages = await Promise.all(
          AT_HAND.map((params) => read({ url: '/bookings', params, fresh: true })),
        );
        return { data: pages.flatMap(({ data }) => data?.items ?? []) };
      },
    }),

    /** Read only for the saved copies that it leaves. */
    everyPolicy: build.query({
      async queryFn(_argument, store, _options, read) {
        for (const outletId of store.getState().session.user.outletIds) await read(policyRequest(outletId));
        return { data: null };
      },
    }),
  }),
});

export const offlineData = [salesApi.endpoints.everyPolicy, salesApi.endpoints.bookingsAtHand];

export const {
  useBookingPagesInfiniteQuery,
  useBookingQuery,
  useBookingRevisionsInfiniteQuery,
  useBookingsAtHandQuery,
  useBookingTimelineInfiniteQuery,
  useOutletPolicyQuery,
} = salesApi;
