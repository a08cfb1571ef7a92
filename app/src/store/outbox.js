import { createOutbox } from '#core/outbox/engine.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { exclusively } from '../platform/exclusively';
import { queueFiles } from '../platform/queueFiles';
import { newId } from '../utils/newId';
import { showToast } from '../utils/showToast';
import { callAs } from './http';
import { refreshEverything } from './serverApi';
import { outboxChanged } from './slices';

const deliveryListeners = new Set();

export const outboxOf =
  (userId) =>
  (_dispatch, _getState, { outboxes }) =>
    outboxes.get(userId);

export function listenForDeliveries(listener) {
  deliveryListeners.add(listener);
  return () => deliveryListeners.delete(listener);
}

function connectOutbox(userId, store) {
  const call = async (request) => (await callAs(userId, request, store)).data;
  const forAuthor =
    (act) =>
    (...args) =>
      store.getState().session.user?.id === userId && act(...args);

  return createOutbox({
    userId,
    newId,
    exclusively,
    storage: AsyncStorage,
    fileStore: queueFiles,
    transport: { send: call, upload: (upload) => call({ method: 'POST', url: '/media', ...upload }) },
    onChange: forAuthor((items) => store.dispatch(outboxChanged(items))),
    onParked: forAuthor((item) => showToast(`${item.label} was not accepted. See the Outbox.`, 'danger')),
    onDelivered: forAuthor((item, reply, { awaited }) => {
      store.dispatch(refreshEverything());
      if (!awaited && !item.quiet) showToast(`Sent: ${item.label}`);
      deliveryListeners.forEach((listener) => listener(item, reply));
    }),
  });
}

/** An author keeps one queue for as long as the app runs, so signing in again never starts a second sender. */
export const openOutbox =
  (userId) =>
  async (dispatch, getState, { outboxes }) => {
    if (!outboxes.has(userId)) {
      const outbox = connectOutbox(userId, { dispatch, getState });
      await outbox.load();
      outboxes.set(userId, outbox);
    }
    return outboxes.get(userId);
  };
