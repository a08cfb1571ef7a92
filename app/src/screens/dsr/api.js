import { oneRecord, onlineWrite, pagedList, serverApi, wholeList } from '../../store';

const action = (build, name) =>
  onlineWrite(build, ({ id, ...body }) => ({ url: `/dsrs/${id}/${name}`, body }));

const dsrApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    dsrPages: pagedList(build, '/dsrs'),
    firstDsrs: oneRecord(build, '/dsrs'),
    waitingDsrs: oneRecord(build, (filters) => ({
      url: '/dsrs',
      params: { ...filters, status: 'pending_review', limit: 1 },
      fresh: true,
    })),
    dsr: oneRecord(build, (id) => `/dsrs/${id}`),
    dsrGrid: oneRecord(build, '/dsrs/grid'),
    dsrAccuracy: oneRecord(build, '/dsrs/accuracy'),
    dsrWordings: wholeList(build, '/dsr-wordings'),
    readDsr: action(build, 'extract'),
    approveDsr: action(build, 'approve'),
    rejectDsr: action(build, 'reject'),
    changeDsrDate: onlineWrite(build, ({ id, ...body }) => ({ method: 'PATCH', url: `/dsrs/${id}`, body })),
    addDsrWording: onlineWrite(build, (body) => ({ url: '/dsr-wordings', body })),
    endDsrWording: onlineWrite(build, (id) => ({ url: `/dsr-wordings/${id}/end` })),
  }),
});

export const {
  useAddDsrWordingMutation,
  useApproveDsrMutation,
  useChangeDsrDateMutation,
  useDsrAccuracyQuery,
  useDsrGridQuery,
  useDsrPagesInfiniteQuery,
  useDsrQuery,
  useDsrWordingsQuery,
  useEndDsrWordingMutation,
  useFirstDsrsQuery,
  useLazyWaitingDsrsQuery,
  useReadDsrMutation,
  useRejectDsrMutation,
} = dsrApi;

/** Lets the DSR's screen open on a reply that is already here. */
export const cacheDsr = (dsr) =>
  dsrApi.util.upsertQueryEntries([{ endpointName: 'dsr', arg: dsr.id, value: dsr }]);

/** The kinds of item that these screens put in the offline queue. */
export const QUEUED = { photo: 'dsr_photo', submission: 'dsr_submission' };

/** Picks the queued items that concern a DSR: its submission, or a new photo for its outlet and day. */
export const isQueuedFor =
  ({ id, outletId, reportDate }) =>
  ({ kind, recordId, body }) =>
    kind === QUEUED.photo ? body.outletId === outletId && body.reportDate === reportDate : recordId === id;
