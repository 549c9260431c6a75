const MAX_ENTRIES = 50_000;

/** Files repeat their names and dates, so each is worked out once and its result is shared. */
export function remember<Value, Key = string>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    const found = known.get(key);
    if (found !== undefined) return found;
    if (known.size >= MAX_ENTRIES) known.clear();
    const value = compute(key);
    known.set(key, value);
    return value;
  };
}

/** For the few names that layouts ask for in every row, which an object finds faster than a map. */
export function rememberByColumn(
  findIndex: (column: string) => number,
): (column: string) => number {
  const known: Record<string, number> = Object.create(null);
  return (column) => (known[column] ??= findIndex(column));
}
