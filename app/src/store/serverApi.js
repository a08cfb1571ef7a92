import { createApi } from '@reduxjs/toolkit/query/react';
import { createBaseQuery } from './baseQuery';

// One write can change many records (a delivery raises observations and moves Home's counts),
// so every query shares one tag and whatever is on screen is read again.
const EVERYTHING = ['Everything'];
const WHOLE_LIST_PAGE = 200;

export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: createBaseQuery(() => refreshEverything()),
  tagTypes: EVERYTHING,
  refetchOnMountOrArgChange: true,
  keepUnusedDataFor: 600,
  endpoints: () => ({}),
});

export const refreshEverything = () => serverApi.util.invalidateTags(EVERYTHING);

/** `target` is a path, whose parameters are the hook's argument, or a function giving a path or a request. */
function requestFor(target, argument) {
  if (typeof target === 'string') return { url: target, params: argument };
  const request = target(argument);
  return typeof request === 'string' ? { url: request } : request;
}

export const oneRecord = (build, target) =>
  build.query({ query: (argument) => requestFor(target, argument), providesTags: EVERYTHING });

/** An `{ items, next }` collection, a page at a time. */
export const pagedList = (build, target) =>
  build.infiniteQuery({
    infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.next ?? undefined },
    query({ queryArg, pageParam }) {
      const request = requestFor(target, queryArg);
      return { ...request, params: { ...request.params, after: pageParam } };
    },
    providesTags: EVERYTHING,
  });

/** Every item of a short collection, as an array. Its saved copy outlasts those of records. */
export const wholeList = (build, target) =>
  build.query({
    async queryFn(argument, _store, _options, baseQuery) {
      const request = requestFor(target, argument);
      const items = [];
      let after;
      do {
        const params = { limit: WHOLE_LIST_PAGE, ...request.params, after };
        const { data, error } = await baseQuery({ reference: true, ...request, params });
        if (error) return { error };
        items.push(...data.items);
        after = data.next;
      } while (after);
      return { data: items };
    },
    providesTags: EVERYTHING,
  });

/** A write that needs a connection. A 409 refreshes too, since it means that the screen is out of date. */
export const onlineWrite = (build, toRequest, { refresh = true } = {}) =>
  build.mutation({
    query: (argument) => ({ method: 'POST', ...toRequest(argument) }),
    invalidatesTags: (_, error) => (refresh && (!error || error.status === 409) ? EVERYTHING : []),
  });

export const commonApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    allOutlets: wholeList(build, '/outlets'),
    homeCounts: oneRecord(build, '/home'),
  }),
});

export const { useAllOutletsQuery, useHomeCountsQuery } = commonApi;
