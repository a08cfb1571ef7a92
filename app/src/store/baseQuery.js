import { describeFailure, isTemporary, pause, RETRIES, unreachable } from '#core/failures.js';
import { newId } from '../utils/newId';
import { withoutBlanks } from '../utils/withoutBlanks';
import { callAs } from './http';
import { savedCopies } from './savedCopies';

const FIRST_RETRY_MS = 400;

async function callWithRetries(userId, request, store) {
  for (let attempt = 0; ; attempt += 1) {
    try {
      return (await callAs(userId, request, store)).data;
    } catch (failure) {
      const worthRetrying =
        isTemporary(failure) && failure.status !== 429 && store.getState().connection.online;
      if (!worthRetrying || attempt === RETRIES) throw failure;
      await pause(FIRST_RETRY_MS * 2 ** attempt);
    }
  }
}

/**
 * A screen with nothing to show gets the saved copy at once, and `refresh` is called if the server then says
 * otherwise. One that already shows something, or asks for `fresh`, gets the copy only when there is no answer.
 */
async function read(userId, { reference, fresh, ...request }, store, refresh) {
  const params = withoutBlanks(request.params ?? {});
  const name = `${request.url}?${JSON.stringify(Object.entries(params).sort())}`;
  const { connection, server } = store.getState();
  const copy = await savedCopies.read(userId, name);

  async function ask() {
    if (!connection.online && userId) throw unreachable();
    const data = await callWithRetries(userId, { ...request, params }, store);
    const worthSaving = userId && !params.q && store.getState().session.user?.id === userId;
    if (worthSaving) savedCopies.write(userId, name, data, { reference });
    return data;
  }
  const askOrCopy = () =>
    ask().catch((failure) => (copy && failure.status === 0 ? copy : Promise.reject(failure)));

  if (!copy || fresh || server.queries[store.queryCacheKey]?.data !== undefined) return askOrCopy();
  askOrCopy().then((data) => JSON.stringify(data) === JSON.stringify(copy) || refresh(), refresh);
  return copy;
}

export const createBaseQuery = (refreshAction) => async (args, store) => {
  const request = typeof args === 'string' ? { url: args } : args;
  const userId = store.getState().session.user?.id;
  try {
    const data =
      (request.method ?? 'GET') === 'GET'
        ? await read(userId, request, store, () => store.dispatch(refreshAction()))
        : await callWithRetries(userId, { idempotencyKey: newId(), ...request }, store);
    return { data };
  } catch (failure) {
    return { error: describeFailure(failure) };
  }
};
