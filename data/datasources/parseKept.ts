import { attempt } from 'es-toolkit/util';
import type { z } from 'zod/v3';

/** Text that is missing or damaged reads as undefined. */
export function parseKept<Value>(
  text: string | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  const [, json] = attempt(() => JSON.parse(text ?? ''));
  return schema.safeParse(json).data;
}
