import { onlineWrite, serverApi } from '../../store';

export const { useOwnPasswordMutation } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    // The old token stops working, so nothing is read again until the new one is in place.
    ownPassword: onlineWrite(build, (body) => ({ url: '/auth/password', body }), { refresh: false }),
  }),
});
