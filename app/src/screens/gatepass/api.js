import { oneRecord, pagedList, serverApi } from '../../store';

export const { useGatePassPagesInfiniteQuery, useGatePassesQuery, useGatePassQuery } =
  serverApi.injectEndpoints({
    endpoints: (build) => ({
      gatePassPages: pagedList(build, '/gatepasses'),
      gatePasses: oneRecord(build, '/gatepasses'),
      gatePass: oneRecord(build, (id) => `/gatepasses/${id}`),
    }),
  });
