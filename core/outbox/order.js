/**
 * The items with `heldBy` (a label) on each one that depends, directly or through others,
 * on an earlier item that the server refused.
 */
export function markHeld(items) {
  const refusedRecords = new Map();
  return items.map((item) => {
    if (item.state === 'set_aside') return item;
    const heldBy = item.dependsOn.map((id) => refusedRecords.get(id)).find(Boolean);
    const cause = heldBy ?? (item.state === 'parked' ? item.label : undefined);
    if (cause && item.recordId) refusedRecords.set(item.recordId, cause);
    return heldBy && item.state !== 'parked' ? { ...item, state: 'held', heldBy } : item;
  });
}

/** An item that ran out of retries keeps its place, so nothing behind it overtakes it. */
export function nextToSend(items) {
  const first = markHeld(items).find(({ state }) => state === 'pending' || state === 'failed');
  return first?.state === 'pending' ? first : undefined;
}

/** The items that were refused only because the record which `delivered` makes did not exist yet. */
export const orphansOf = (delivered, items) =>
  items.filter(
    ({ state, error, dependsOn }) =>
      state === 'parked' && error.status === 404 && dependsOn.includes(delivered.recordId),
  );
