import { oneRecord, onlineWrite, serverApi, wholeList } from '../../store';

/** Changes the record with this `id`, or adds one when there is none. */
const saveTo =
  (path) =>
  ({ id, ...body }) =>
    id ? { method: 'PATCH', url: `${path}/${id}`, body } : { url: path, body };

export const {
  useEveryUserQuery,
  useUserRecordQuery,
  useSaveUserMutation,
  useNetworkQuery,
  useRenameNetworkMutation,
  useSaveOutletMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    everyUser: wholeList(build, '/users'),
    userRecord: oneRecord(build, (id) => ({ url: `/users/${id}`, fresh: true })),
    saveUser: onlineWrite(build, saveTo('/users')),
    network: oneRecord(build, '/network'),
    renameNetwork: onlineWrite(build, (body) => ({ method: 'PATCH', url: '/network', body })),
    saveOutlet: onlineWrite(build, saveTo('/outlets')),
  }),
});
