const MAX_ENTRIES = 50_000;

/**
 * Caches a pure function by `getKey`, which defaults to its arguments as JSON.
 * Problems from one generator repeat most of their text, answers and figures.
 */
export function memoize<Args extends unknown[], Result extends NonNullable<unknown>>(
  compute: (...args: Args) => Result,
  getKey: (...args: Args) => string = (...args) => JSON.stringify(args),
): (...args: Args) => Result {
  const cache = new Map<string, Result>();
  return (...args) => {
    const key = getKey(...args);
    const cached = cache.get(key);
    if (cached !== undefined) return cached;
    if (cache.size >= MAX_ENTRIES) cache.clear();
    const result = compute(...args);
    cache.set(key, result);
    return result;
  };
}
