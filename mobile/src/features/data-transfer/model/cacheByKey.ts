/** Returns a function that calls `computeValue` once per distinct key. The cache lives as long as that function. */
export function cacheByKey<Value>(computeValue: (key: string) => Value): (key: string) => Value {
  const values = new Map<string, Value>();
  return key => {
    if (!values.has(key)) {
      values.set(key, computeValue(key));
    }
    return values.get(key) as Value;
  };
}
