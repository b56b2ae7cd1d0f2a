import { isEqual } from 'es-toolkit';

/** Equal once stored, where the order of fields and undefined ones make no difference. */
export function storesAlike<Value extends object>(a: Value, b: Value | undefined): boolean {
  if (!b) return false;
  const fields = [...Object.keys(a), ...Object.keys(b)] as (keyof Value)[];
  return fields.every((field) => a[field] === b[field] || isEqual(a[field], b[field]));
}
