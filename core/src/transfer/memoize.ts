/** Calls `compute` once for each distinct key. The cache lives as long as the returned function. */
export function memoize<Key, Value extends object | string | null>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const cachedValue = values.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = compute(key);
    values.set(key, value);
    return value;
  };
}
