const MAX_CACHE_SIZE = 10_000;

/**
 * Caches a pure function's results, which callers must not modify. Labels
 * repeat the same few thousand names, so a full cache is simply cleared.
 */
export function memoize<Input, Output extends {} | null>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new Map<Input, Output>();
  return input => {
    let output = cache.get(input);
    if (output === undefined) {
      output = compute(input);
      if (cache.size >= MAX_CACHE_SIZE) {
        cache.clear();
      }
      cache.set(input, output);
    }
    return output;
  };
}
