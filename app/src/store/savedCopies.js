import AsyncStorage from '@react-native-async-storage/async-storage';

// Android gives AsyncStorage 6 MB in all and a browser about 5; the rest is left for the queue and drafts.
export const MAX_CHARACTERS = 2_000_000;
export const MAX_COPIES = 300;
const MAX_CHARACTERS_EACH = 1_500_000;
const ROOT = 'copies/';

const indexKey = (userId) => `${ROOT}${userId}/index`;
const copyKey = (userId, name) => `${ROOT}${userId}/of/${name}`;
const readJson = async (key) => JSON.parse(await AsyncStorage.getItem(key));

// Changes take turns, since each rewrites the index. A copy is a convenience, so a failed one is let go.
let turn = Promise.resolve();
const inTurn = (change) => (turn = turn.then(change).catch(() => {}));

/** Reference data first, then the newest, for as long as they fit. */
function fitting(entries) {
  let characters = 0;
  return [...entries.filter((entry) => entry.reference), ...entries.filter((entry) => !entry.reference)]
    .filter(({ size }) => characters + size <= MAX_CHARACTERS && (characters += size))
    .slice(0, MAX_COPIES);
}

/** The server's latest answers, per user, for reading with no signal. */
export const savedCopies = {
  read: (userId, name) => readJson(copyKey(userId, name)).catch(() => null),

  write: (userId, name, data, { reference = false } = {}) =>
    inTurn(async () => {
      const text = JSON.stringify(data);
      const key = copyKey(userId, name);
      const others = ((await readJson(indexKey(userId))) ?? []).filter((entry) => entry.key !== key);
      const entry = { key, size: text.length, reference };
      const kept = fitting(text.length <= MAX_CHARACTERS_EACH ? [entry, ...others] : others);
      const dropped = [entry, ...others].filter((each) => !kept.includes(each));
      if (dropped.length > 0) await AsyncStorage.multiRemove(dropped.map((each) => each.key));
      await AsyncStorage.setItem(indexKey(userId), JSON.stringify(kept));
      if (kept.includes(entry)) await AsyncStorage.setItem(key, text);
    }),

  clear: ({ exceptUserId } = {}) =>
    inTurn(async () => {
      const keys = await AsyncStorage.getAllKeys();
      const stale = keys.filter((key) => key.startsWith(ROOT) && !key.startsWith(`${ROOT}${exceptUserId}/`));
      if (stale.length > 0) await AsyncStorage.multiRemove(stale);
    }),
};
