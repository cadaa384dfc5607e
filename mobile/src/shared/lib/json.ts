/** Returns the value that `text` encodes, or undefined when `text` is absent or not JSON. */
export function parseJson(text: string | undefined): unknown {
  try {
    return text === undefined ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

/** Reports whether two JSON values are equal, whatever the order of their object keys. */
export function isJsonEqual(left: unknown, right: unknown): boolean {
  if (!isObject(left) || !isObject(right)) {
    return left === right;
  }
  const keys = Object.keys(left);
  return keys.length === Object.keys(right).length && keys.every(key => isJsonEqual(left[key], right[key]));
}
