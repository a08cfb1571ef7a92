/** Tabs share one stored queue, so they take turns at sending it. */
export const exclusively = (work) => navigator.locks.request('outbox', work);
