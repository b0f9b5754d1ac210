/** For values that never change in place. A result lives as long as its key. */
export function memoByIdentity<Key extends object, Value>(compute: (key: Key) => Value) {
  const cache = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    const value = cache.get(key) ?? compute(key);
    cache.set(key, value);
    return value;
  };
}

export function memoLast<Key, Value>(compute: (key: Key) => Value) {
  let last: { key: Key; value: Value } | undefined;
  return (key: Key): Value => {
    if (!last || last.key !== key) last = { key, value: compute(key) };
    return last.value;
  };
}
