import { describeFailure, isTemporary, pause, RequestFailure, RETRIES } from '../failures.js';
import { markHeld, nextToSend, orphansOf } from './order.js';
import { byField, createShelf } from './shelf.js';
import { createWaiters, QUEUED } from './waiters.js';

const PENDING = { state: 'pending', error: undefined };
const isBeingSent = (item) => item.progress !== undefined;

/**
 * One author's offline queue. It knows nothing of React or the phone, so Node can drive it too.
 *
 * storage:     getAllKeys, getItem, setItem, removeItem (as AsyncStorage)
 * fileStore:   keep(name, { uri }), uri(name), discard(name)
 * transport:   send({ method, url, body, idempotencyKey }), upload({ file, idempotencyKey, onProgress });
 *              both resolve to the reply, or reject with `{ status, message }` (status 0: no answer)
 * exclusively: runs a function while no other copy of the app, such as a second browser tab, is sending
 *
 * It starts paused: `await load()`, then `resume()`.
 */
export function createOutbox({
  userId,
  storage,
  fileStore,
  transport,
  newId,
  onChange = () => {},
  onDelivered = () => {},
  onParked = () => {},
  backOff = (attempt) => pause(1000 * 2 ** attempt),
  exclusively = (work) => work(),
}) {
  const shelf = createShelf({ userId, storage, fileStore, newId });
  const waiters = createWaiters();
  let items = [];
  let active = false;
  let draining = null;
  let drainAgain = false;

  // Storing an item and picking one to send take turns, so that none is replaced while on its way.
  let turn = Promise.resolve();
  function inTurn(work) {
    const result = turn.then(work);
    turn = result.catch(() => {});
    return result;
  }

  const find = (id) => items.find((item) => item.id === id);
  const list = () => markHeld(items);

  function show(next) {
    items = next;
    onChange(list());
  }
  const patch = (id, changes) => show(items.map((item) => (item.id === id ? { ...item, ...changes } : item)));
  const load = () => inTurn(async () => show(await shelf.readAll()));

  // If the disk refuses a change, the earlier copy stays; sending that again is harmless.
  async function record(id, changes) {
    patch(id, changes);
    await shelf.write({ ...find(id), progress: undefined }).catch(() => {});
  }

  async function forget(id) {
    await shelf.remove(find(id)).catch(() => {});
    show(items.filter((item) => item.id !== id));
  }

  async function uploadFiles(id) {
    const { files } = find(id);
    for (const [index, file] of files.entries()) {
      if (file.key) continue;
      const uri = await fileStore.uri(file.storedAs);
      if (!uri)
        throw new RequestFailure({ status: 400, message: `${file.name} is no longer on this device.` });
      let underWay = true;
      function onProgress(fraction) {
        // A throttled report can come after its upload has ended.
        if (!underWay) return;
        const progress = (index + fraction) / files.length;
        patch(id, { progress });
        waiters.reportProgress(id, progress);
      }
      const reply = await transport
        .upload({
          file: { uri, name: file.name, type: file.type },
          idempotencyKey: file.uploadId,
          onProgress,
        })
        .finally(() => (underWay = false));
      const uploaded = { ...file, key: reply.imageKey ?? reply.fileKey };
      await record(id, { files: find(id).files.map((each, at) => (at === index ? uploaded : each)) });
    }
  }

  async function sendWithRetries(id) {
    for (let attempt = 0; ; attempt += 1) {
      try {
        await uploadFiles(id);
        const { method, url, body, files, idempotencyKey } = find(id);
        const keys = byField(files, (file) => file.key);
        return await transport.send({ method, url, body: { ...body, ...keys }, idempotencyKey });
      } catch (failure) {
        if (!isTemporary(failure) || attempt === RETRIES) throw failure;
        waiters.releaseAll();
        await backOff(attempt);
        if (!active) throw failure;
      }
    }
  }

  async function handleFailure(id, failure) {
    if (failure.status === 401) active = false;
    const temporary = isTemporary(failure);
    if (failure.status === 401 || (temporary && !active)) return patch(id, { progress: undefined });

    const changes = { error: describeFailure(failure), progress: undefined };
    // On disk it stays pending, so the next round tries it again.
    if (temporary) return patch(id, { ...changes, state: 'failed' });

    const waiter = waiters.take(id);
    const formIsOpen = waiter?.isPresent();
    // The open form still holds what was typed, unless it is correcting an item that lives only here.
    if (formIsOpen && !find(id).corrected) await forget(id);
    else await record(id, { ...changes, state: 'parked' });
    if (formIsOpen) return waiter.reject(failure);
    waiter?.resolve(QUEUED);
    return onParked(find(id));
  }

  async function deliver(item) {
    let reply;
    try {
      reply = await sendWithRetries(item.id);
    } catch (failure) {
      return handleFailure(item.id, failure);
    }
    const waiter = waiters.take(item.id);
    for (const orphan of orphansOf(item, items)) await record(orphan.id, PENDING);
    await forget(item.id);
    waiter?.resolve({ sent: true, reply });
    return onDelivered(item, reply, { awaited: Boolean(waiter) });
  }

  const claimNext = () =>
    inTurn(() => {
      const item = active && nextToSend(items);
      if (item) patch(item.id, { progress: 0 });
      return item;
    });

  // Each round starts from the disk, which another tab may have added to or emptied.
  async function sendRound() {
    await load();
    for (let item = await claimNext(); item; item = await claimNext()) await deliver(item);
  }

  async function drain() {
    try {
      while (drainAgain) {
        drainAgain = false;
        await exclusively(sendRound);
      }
    } finally {
      draining = null;
      waiters.releaseAll();
    }
  }

  /** Resolves when nothing more can be sent for now. */
  function flush() {
    drainAgain = true;
    return (draining ??= drain());
  }

  async function store({ replaces, files, ...write }) {
    // An item that is already on its way cannot be called back, so its replacement follows it.
    const earlier = items.find((item) => item.id === replaces && !isBeingSent(item));
    const place = earlier
      ? { id: earlier.id, position: earlier.position, corrected: true }
      : { id: newId(), position: Math.max((items.at(-1)?.position ?? 0) + 1, Date.now()) };
    const item = await shelf.add({ ...write, ...place }, files ?? byField(find(replaces)?.files ?? []));
    show(earlier ? items.map((each) => (each.id === item.id ? item : each)) : [...items, item]);
    await shelf.discardFiles(earlier?.files ?? []);
    return item;
  }

  async function move(id, changes) {
    await inTurn(() => find(id) && !isBeingSent(find(id)) && record(id, changes));
    return flush();
  }

  return {
    list,
    load,
    retry: (id) => move(id, PENDING),
    setAside: (id) => move(id, { state: 'set_aside' }),

    resume() {
      active = true;
      return flush();
    },

    pause() {
      active = false;
      waiters.releaseAll();
    },

    /** Stores the write, then resolves `{ sent, reply }` or `{ queued }`, or rejects with the refusal. */
    async submit({ waitMs, isPresent, onProgress, ...write }) {
      const { outcome } = await inTurn(async () => {
        const item = await store(write);
        return { outcome: active ? waiters.add(item, { waitMs, isPresent, onProgress }) : QUEUED };
      });
      if (active) flush();
      return outcome;
    },
  };
}
