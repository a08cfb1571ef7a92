import { oneRecord, onlineWrite, pagedList, serverApi, wholeList } from '../../store';

export const observationPath = (id) => `/observations/${id}`;

const action = (build, name) =>
  onlineWrite(build, ({ id, ...body }) => ({ url: `${observationPath(id)}/${name}`, body }));

export const {
  useObservationPagesInfiniteQuery,
  useObservationsOfRecordQuery,
  useObservationQuery,
  useObservationSummaryQuery,
  useResolveObservationMutation,
  useReopenObservationMutation,
  useConvertObservationMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    observationPages: pagedList(build, '/observations'),
    observationsOfRecord: wholeList(build, (params) => ({ url: '/observations', params, reference: false })),
    observation: oneRecord(build, (id) => ({ url: observationPath(id), params: { comments: 'false' } })),
    observationSummary: oneRecord(build, '/observations/summary'),
    resolveObservation: action(build, 'resolve'),
    reopenObservation: action(build, 'reopen'),
    convertObservation: action(build, 'convert'),
  }),
});
