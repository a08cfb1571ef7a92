import { oneRecord, onlineWrite, pagedList, serverApi } from '../../store';

export const violationPath = (id) => `/violations/${id}`;

/** "Open" on screen means not yet decided, as on Home. */
const listRequest = ({ status, ...filters }) => ({
  url: '/violations',
  params: { ...filters, ...(status === 'open' ? { undecided: 'true' } : { status }) },
});

export const {
  useViolationPagesInfiniteQuery,
  useViolationQuery,
  useViolationBookingsQuery,
  useMoveViolationMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    violationPages: pagedList(build, listRequest),
    violation: oneRecord(build, (id) => ({ url: violationPath(id), params: { comments: 'false' } })),
    violationBookings: oneRecord(build, '/bookings'),
    moveViolation: onlineWrite(build, ({ id, ...body }) => ({ url: `${violationPath(id)}/status`, body })),
  }),
});
