import { httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod/v3';
import { Refusal } from '@/domain/calls/Refusal';
import { withoutUndefined } from '@/domain/calls/withoutUndefined';
import type { Backend } from '@/domain/repositories/Backend';

const refusedSchema = z.object({ details: z.object({ reason: z.string(), message: z.string() }) });

/** Long enough for a cold catalogue to load. */
const TIMEOUT_MS = 30_000;

export function functionsBackend(functions: Functions): Backend {
  return {
    async call({ endpoint, action, reply }, input) {
      try {
        const callable = httpsCallable(functions, endpoint, { timeout: TIMEOUT_MS });
        const { data } = await callable({ action, input: withoutUndefined(input) });
        return reply.parse(data);
      } catch (error) {
        const details = refusedSchema.safeParse(error).data?.details;
        throw details ? new Refusal(details.reason, details.message) : error;
      }
    },
  };
}
