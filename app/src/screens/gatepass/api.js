import { oneRecord, pagedList, serverApi } from '../../store';

export const { useGatePassPagesInfiniteQuery, useGatePassesQuery, useGatePassQuery } =
  serverApi.injectEndpoints({
    endpoints: (build) => ({
      gatePassPages: pagedList(build, '/gatepasses'),
      gatePasses: oneRecord(build, '/gatepasses'),
      // An old copy could ask again for a confirmation that has been given.
      gatePass: oneRecord(build, (id) => ({ url: `/gatepasses/${id}`, fresh: true })),
    }),
  });
