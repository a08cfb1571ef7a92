const WAIT_MS = 10_000;
const WAIT_WITH_FILES_MS = 30_000;

export const QUEUED = { queued: true };

/** The forms that are waiting to hear how their item went. None waits long, since the item is safe on disk. */
export function createWaiters() {
  const waiting = new Map();

  /** Ends the wait's time limit, so the caller must resolve or reject what this gives. */
  function take(id) {
    const waiter = waiting.get(id);
    clearTimeout(waiter?.timer);
    waiting.delete(id);
    return waiter;
  }
  const release = (id) => take(id)?.resolve(QUEUED);

  function add({ id, files }, { waitMs, isPresent = () => true, onProgress }) {
    release(id);
    const timer = setTimeout(release, waitMs ?? (files.length > 0 ? WAIT_WITH_FILES_MS : WAIT_MS), id);
    return new Promise((resolve, reject) =>
      waiting.set(id, { resolve, reject, timer, isPresent, onProgress }),
    );
  }

  return {
    add,
    take,
    releaseAll: () => [...waiting.keys()].forEach(release),
    reportProgress: (id, fraction) => waiting.get(id)?.onProgress?.(fraction),
  };
}
