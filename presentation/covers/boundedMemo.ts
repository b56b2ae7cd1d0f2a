/** Remembers the latest `capacity` results, so that endless scrolling cannot fill memory. */
export function boundedMemo<Input, Result extends object>(
  compute: (input: Input) => Result,
  keyOf: (input: Input) => string,
  capacity: number,
): (input: Input) => Result {
  const results = new Map<string, Result>();
  return (input) => {
    const key = keyOf(input);
    const known = results.get(key);
    if (known) return known;
    if (results.size >= capacity) {
      const [oldest = key] = results.keys();
      results.delete(oldest);
    }
    const result = compute(input);
    results.set(key, result);
    return result;
  };
}
