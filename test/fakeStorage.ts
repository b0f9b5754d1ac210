const ANDROID_ROW_BYTES = 2 * 1024 * 1024;
const ANDROID_TOTAL_BYTES = 256 * 1024 * 1024;
const WEB_TOTAL_CHARACTERS = 5_242_880;
const IOS_INLINE_CHARACTERS = 1024;

export const PLATFORMS = ['android', 'ios', 'web'];

/**
 * AsyncStorage with one platform's limits and quirks. `rows` is the disk, and outlives a launch.
 *
 * Each row written or removed is a step. `faultAt(step)` may name a fault for it:
 * `fail` rejects, `failLanded` writes and then rejects, `kill` ends the process first.
 */
export function fakeStorage(platform = 'android', rows = new Map()) {
  // iOS answers from a cache that a failed write also fills, and hides a key it failed to read.
  const iosCache = new Map();
  const iosHidden = new Set();

  const fake = {
    rows,
    steps: 0,
    bytesWritten: 0,
    killed: false,
    capacity: { android: ANDROID_TOTAL_BYTES, ios: Infinity, web: WEB_TOTAL_CHARACTERS }[platform],
    faultAt: (_step, _key) => undefined,
    readFails: (_key) => false,
    beforeWrite: async () => {},
  };

  const sizeOf = (value = '') => (platform === 'web' ? value.length : Buffer.byteLength(value));
  let used = [...rows].reduce((sum, [key, value]) => sum + key.length + sizeOf(value), 0);

  function put(key, value) {
    const growth =
      (value === undefined ? 0 : key.length + sizeOf(value)) -
      (rows.has(key) ? key.length + sizeOf(rows.get(key)) : 0);
    if (growth > 0 && used + growth > fake.capacity) throw new Error('Storage is full');
    used += growth;
    fake.bytesWritten += Buffer.byteLength(value ?? '');
    if (value === undefined) rows.delete(key);
    else rows.set(key, value);
  }

  function step(entries) {
    const fault = fake.killed ? 'kill' : fake.faultAt(fake.steps++, entries[0][0]);
    for (const [key, value] of platform === 'ios' && !fake.killed ? entries : []) {
      iosCache.set(key, value ?? null);
      const shrinks =
        value?.length <= IOS_INLINE_CHARACTERS && rows.get(key)?.length > IOS_INLINE_CHARACTERS;
      if (shrinks && fault === 'kill') rows.delete(key);
    }
    fake.killed = fault === 'kill';
    // An iOS write is one atomic rename, so one that reports failure has not landed.
    if (!fault || (fault === 'failLanded' && platform !== 'ios'))
      entries.forEach(([key, value]) => put(key, value));
    if (fault) throw new Error(`Injected ${fault}`);
  }

  async function write(entries) {
    await fake.beforeWrite();
    if (platform === 'android') step(entries);
    else entries.forEach((entry) => step([entry]));
  }

  function read(key) {
    if (fake.killed) throw new Error('Killed');
    if (iosCache.has(key)) return iosCache.get(key);
    if (iosHidden.has(key)) return null;
    if (fake.readFails(key)) {
      if (platform === 'ios') iosHidden.add(key);
      throw new Error('Read failed');
    }
    const value = rows.get(key) ?? null;
    // The cheap test first: three bytes is the most that a UTF-16 unit takes.
    if (
      platform === 'android' &&
      value?.length * 3 > ANDROID_ROW_BYTES &&
      sizeOf(value) > ANDROID_ROW_BYTES
    ) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  return Object.assign(fake, {
    getAllKeys: async () => [...rows.keys()].filter((key) => !iosHidden.has(key)),
    getItem: async (key) => read(key),
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    setItem: (key, value) => write([[key, value]]),
    multiSet: (entries) => write(entries),
    multiRemove: (keys) => write(keys.map((key) => [key, undefined])),
  });
}
