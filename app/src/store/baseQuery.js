import { newId } from '../utils/newId';
import { withoutBlanks } from '../utils/withoutBlanks';
import { describeFailure, isTemporary, pause, RETRIES, unreachable } from './failures';
import { callAs } from './http';
import { savedCopies } from './savedCopies';

const FIRST_RETRY_MS = 400;
const PATIENCE_MS = 2500;
const SLOW = Symbol('slow');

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

async function withinPatience(promise) {
  let timer;
  const slow = new Promise((resolve) => (timer = setTimeout(resolve, PATIENCE_MS, SLOW)));
  return Promise.race([promise, slow]).finally(() => clearTimeout(timer));
}

/** The server's answer, or the saved copy of it when there is no signal or only a weak one. */
async function read(userId, { reference, ...request }, store, onLateAnswer) {
  const params = withoutBlanks(request.params ?? {});
  const name = `${request.url}?${JSON.stringify(Object.entries(params).sort())}`;
  const worthSaving = userId && !params.q;
  const { connection, server } = store.getState();

  const fresh = (
    connection.online ? callWithRetries(userId, { ...request, params }, store) : Promise.reject(unreachable())
  ).then((data) => {
    if (worthSaving && store.getState().session.user?.id === userId)
      savedCopies.write(userId, name, data, { reference });
    return data;
  });

  try {
    const alreadyShown = server.queries[store.queryCacheKey]?.data !== undefined;
    if (alreadyShown || (await withinPatience(fresh)) !== SLOW) return await fresh;
    const copy = await savedCopies.read(userId, name);
    if (!copy) return await fresh;
    fresh.then(onLateAnswer, () => {});
    return copy;
  } catch (failure) {
    const copy = failure.status === 0 && (await savedCopies.read(userId, name));
    if (!copy) throw failure;
    return copy;
  }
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
