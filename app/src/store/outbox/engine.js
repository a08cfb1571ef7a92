import { describeFailure, isTemporary, pause, RequestFailure, RETRIES } from '../failures.js';
import { markHeld, nextToSend } from './order.js';
import { byField, createShelf } from './shelf.js';

const WAIT_MS = 10_000;
const WAIT_WITH_FILES_MS = 30_000;
const QUEUED = { queued: true };

/**
 * One author's offline queue. It knows nothing of React or the phone, so Node can drive it too.
 *
 * storage:   getAllKeys, getItem, setItem, removeItem (as AsyncStorage)
 * fileStore: keep(name, { uri }), uri(name), discard(name)
 * transport: send({ method, url, body, idempotencyKey }), upload({ file, idempotencyKey, onProgress });
 *            both resolve to the reply, or reject with `{ status, message }` (status 0: no answer)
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
}) {
  const shelf = createShelf({ userId, storage, fileStore, newId });
  const waiters = new Map();
  let items = [];
  let lastPosition = 0;
  let active = false;
  let draining = null;
  let storing = Promise.resolve();

  const find = (id) => items.find((item) => item.id === id);
  const list = () => markHeld(items);

  function show(next) {
    items = next;
    onChange(list());
  }
  const patch = (id, changes) => show(items.map((item) => (item.id === id ? { ...item, ...changes } : item)));

  // If the disk refuses a change, the earlier copy stays; sending that again after a restart is harmless.
  async function record(id, changes) {
    patch(id, changes);
    await shelf.write({ ...find(id), progress: undefined }).catch(() => {});
  }

  async function forget(id) {
    await shelf.remove(find(id)).catch(() => {});
    show(items.filter((item) => item.id !== id));
  }

  const releaseWaiters = () => [...waiters.values()].forEach((waiter) => waiter.resolve(QUEUED));

  async function uploadFiles(id) {
    const { files } = find(id);
    for (const [index, file] of files.entries()) {
      if (file.key) continue;
      const uri = await fileStore.uri(file.storedAs);
      if (!uri)
        throw new RequestFailure({ status: 400, message: `${file.name} is no longer on this device.` });
      const reply = await transport.upload({
        file: { uri, name: file.name, type: file.type },
        idempotencyKey: file.uploadId,
        onProgress(fraction) {
          const progress = (index + fraction) / files.length;
          patch(id, { progress });
          waiters.get(id)?.onProgress?.(progress);
        },
      });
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
        releaseWaiters();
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
    if (temporary) return record(id, { ...changes, state: 'failed' });

    const waiter = waiters.get(id);
    const formIsOpen = waiter?.isPresent() ?? false;
    // The open form still holds what was typed, unless it is correcting an item that lives only here.
    if (formIsOpen && !find(id).corrected) {
      waiter.hold();
      await forget(id);
    } else await record(id, { ...changes, state: 'parked' });
    return formIsOpen ? waiter.reject(failure) : onParked(find(id));
  }

  async function deliver(item) {
    let reply;
    patch(item.id, { progress: 0 });
    try {
      reply = await sendWithRetries(item.id);
    } catch (failure) {
      return handleFailure(item.id, failure);
    }
    await forget(item.id);
    const waiter = waiters.get(item.id);
    onDelivered(item, reply, { awaited: Boolean(waiter) });
    return waiter?.resolve({ sent: true, reply });
  }

  async function drain() {
    await storing;
    while (active && nextToSend(items)) await deliver(nextToSend(items));
    draining = null;
    releaseWaiters();
  }

  /** Resolves when nothing more can be sent for now. */
  const flush = () => (draining ??= drain());

  function reviveFailed() {
    show(
      items.map((item) => (item.state === 'failed' ? { ...item, state: 'pending', error: undefined } : item)),
    );
  }

  async function store({
    label,
    kind,
    recordId,
    dependsOn = [],
    method = 'POST',
    url,
    body = {},
    files,
    correct,
    meta,
    replaces,
  }) {
    const earlier = find(replaces);
    lastPosition = Math.max(lastPosition + 1, Date.now());
    const item = await shelf.add(
      {
        id: earlier?.id ?? newId(),
        idempotencyKey: newId(),
        position: earlier?.position ?? lastPosition,
        createdAt: new Date().toISOString(),
        state: 'pending',
        corrected: Boolean(earlier),
        dependsOn: [dependsOn].flat().filter(Boolean),
        label,
        kind,
        recordId,
        method,
        url,
        body,
        correct,
        meta,
      },
      files ?? byField(earlier?.files ?? []),
    );
    show(earlier ? items.map((each) => (each.id === item.id ? item : each)) : [...items, item]);
    await shelf.discardFiles(earlier?.files ?? []);
    return item;
  }

  function waitFor(item, { waitMs, isPresent = () => true, onProgress }) {
    return new Promise((resolve, reject) => {
      const limit = waitMs ?? (item.files.length > 0 ? WAIT_WITH_FILES_MS : WAIT_MS);
      const timer = setTimeout(() => waiters.get(item.id).resolve(QUEUED), limit);
      function hold() {
        clearTimeout(timer);
        waiters.delete(item.id);
      }
      const after = (settle) => (outcome) => {
        hold();
        settle(outcome);
      };
      waiters.set(item.id, { resolve: after(resolve), reject: after(reject), hold, isPresent, onProgress });
    });
  }

  function resume() {
    active = true;
    reviveFailed();
    return flush();
  }

  return {
    list,
    flush,
    resume,

    async load() {
      show(await shelf.readAll());
      lastPosition = items.at(-1)?.position ?? 0;
    },

    pause() {
      active = false;
      releaseWaiters();
    },

    /** Stores the write, then resolves `{ sent, reply }` or `{ queued }`, or rejects with the refusal. */
    async submit(write) {
      const stored = storing.then(() => store(write));
      storing = stored.catch(() => {});
      const item = await stored;
      if (!active || !find(item.id)) return QUEUED;
      const outcome = waitFor(item, write);
      resume();
      return outcome;
    },

    async retry(id) {
      await record(id, { state: 'pending', error: undefined });
      return flush();
    },

    async setAside(id) {
      if (find(id).progress === undefined) await record(id, { state: 'set_aside' });
      return flush();
    },
  };
}
