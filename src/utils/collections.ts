export const unique = <T>(items: Iterable<T>): T[] => [...new Set(items)];

export const isPresent = <T>(item: T | null | undefined): item is T =>
  item !== null && item !== undefined;

export const oneTo = (count: number): number[] =>
  Array.from({ length: count }, (_, index) => index + 1);

/** Hermes has no Map.groupBy. Items whose key is null are left out. */
export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K | null): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key === null) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The first item of each key. */
export const uniqueBy = <T, K>(items: Iterable<T>, keyOf: (item: T) => K): T[] =>
  [...groupBy(items, keyOf).values()].flatMap((same) => same.slice(0, 1));

/** Whether two lists hold the very same items. */
export const isSameList = <T>(a: readonly T[], b: readonly T[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** Computes once for each immutable input, and lets go of the result with the input. */
export function memoize<K extends object, V>(compute: (input: K) => V): (input: K) => V {
  const results = new WeakMap<K, V>();
  return (input) => {
    if (!results.has(input)) results.set(input, compute(input));
    return results.get(input) as V;
  };
}

/** Also shares a result between inputs whose `partsOf` are the same. It lives with the first part. */
export function memoizeByParts<K extends object, V>(
  partsOf: (input: K) => [object, ...unknown[]],
  compute: (input: K) => V,
): (input: K) => V {
  const known = new WeakMap<object, { parts: unknown[]; result: V }>();
  return memoize((input) => {
    const [owner, ...parts] = partsOf(input);
    const last = known.get(owner);
    if (last && isSameList(last.parts, parts)) return last.result;
    const result = compute(input);
    known.set(owner, { parts, result });
    return result;
  });
}

/** Computes again only when the input is not the one before. */
export function memoizeLast<K, V>(compute: (input: K) => V): (input: K) => V {
  let last: { input: K; result: V } | undefined;
  return (input) => {
    if (!last || last.input !== input) last = { input, result: compute(input) };
    return last.result;
  };
}

/** Compares plain data by value. */
export const isSame = (a: unknown, b: unknown): boolean =>
  a === b || JSON.stringify(a) === JSON.stringify(b);
