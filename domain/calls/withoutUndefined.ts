/** Firebase's callable protocol turns undefined into null, which an optional field would refuse. */
export function withoutUndefined(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value ?? null));
}
