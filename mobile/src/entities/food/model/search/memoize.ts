interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

export function memoize<Key, Value>(
  compute: (key: Key) => Value,
  cache: NoInfer<Cache<Key, Value>>,
): (key: Key) => Value {
  return key => {
    const value = cache.get(key) ?? compute(key);
    cache.set(key, value);
    return value;
  };
}

/** Caches the result of `compute` for as long as its argument is referenced. The argument must not be mutated. */
export function memoizeByIdentity<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  return memoize(compute, new WeakMap());
}
