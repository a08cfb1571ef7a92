/** Runs `work` with a context whose `db` is one transaction. Writes take turns, so keep slow work out of it. */
export const inTransaction = (context, work) =>
  context.db.transaction().execute((db) => work({ ...context, db }));
