import { oneRecord, onlineWrite, pagedList, serverApi } from '../../store';

const importRequest = ({ list, file, preview }) => ({ url: `/${list}/import`, params: { preview }, file });
const CARRY_FORWARD = '/schemes/carry-forward';

export const {
  useSetUpPagesInfiniteQuery,
  useSetUpRowQuery,
  useChangeSetUpMutation,
  usePreviewImportMutation,
  useImportFileMutation,
  useSchemesToCarryQuery,
  useCarrySchemesMutation,
  useSetUpThresholdsQuery,
  useSaveThresholdsMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    setUpPages: pagedList(build, ({ list, ...params }) => ({ url: `/${list}`, params })),
    setUpRow: oneRecord(build, ({ list, id }) => `/${list}/${id}`),
    /** Adds a row or, given an `id`, takes an `action` on one. */
    changeSetUp: onlineWrite(build, ({ list, id, action, body }) => ({
      url: id ? `/${list}/${id}/${action}` : `/${list}`,
      body,
    })),
    previewImport: onlineWrite(build, (file) => importRequest({ ...file, preview: true }), {
      refresh: false,
    }),
    importFile: onlineWrite(build, importRequest),
    schemesToCarry: oneRecord(build, (month) => ({
      method: 'POST',
      url: CARRY_FORWARD,
      params: { preview: true },
      body: { month },
    })),
    carrySchemes: onlineWrite(build, (body) => ({ url: CARRY_FORWARD, body })),
    setUpThresholds: oneRecord(build, '/thresholds'),
    saveThresholds: onlineWrite(build, (body) => ({ method: 'PATCH', url: '/thresholds', body })),
  }),
});
