import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { serverApi } from './serverApi';
import { endSession } from './session';
import { connectionSlice, outboxSlice, rememberedSlice, sessionSlice, tokenRefused } from './slices';

export function createAppStore() {
  const listeners = createListenerMiddleware();
  listeners.startListening({
    actionCreator: tokenRefused,
    effect({ payload: token }, { getState, dispatch }) {
      if (getState().session.token === token) dispatch(endSession({ expired: true }));
    },
  });

  return configureStore({
    reducer: combineSlices(sessionSlice, connectionSlice, outboxSlice, rememberedSlice, serverApi),
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: { outboxes: new Map() } } })
        .prepend(listeners.middleware)
        .concat(serverApi.middleware),
  });
}
