interface Cache<Key, Value> {
  has(key: Key): boolean;
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** Returns a function that calls `compute` once per distinct key. The cache lives as long as that function. */
export function memoize<Key, Value>(
  compute: (key: Key) => Value,
  cache: NoInfer<Cache<Key, Value>> = new Map(),
): (key: Key) => Value {
  return key => {
    if (!cache.has(key)) {
      cache.set(key, compute(key));
    }
    return cache.get(key) as Value;
  };
}

/** Caches the result of `compute` for as long as its argument is referenced. The argument must not be mutated. */
export function memoizeByIdentity<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  return memoize(compute, new WeakMap());
}
