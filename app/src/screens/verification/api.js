import { oneRecord, serverApi } from '../../store';

export const { useVerificationsQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    verifications: oneRecord(build, '/verifications'),
  }),
});
