import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/https';
import { z } from 'zod/v3';
import type { Call, CheckedRequestOf, ReplyOf } from '@/domain/calls/call';
import { Refusal } from '@/domain/calls/Refusal';
import { withoutUndefined } from '@/domain/calls/withoutUndefined';
import type { Access } from './access';
import type { Server } from './server';

export type Endpoint = CallableFunction<unknown, unknown>;

export type Handlers<Calls extends Record<string, Call>, Caller = unknown> = {
  [Action in keyof Calls]: (
    request: CheckedRequestOf<Calls[Action]>,
    caller: Caller,
    sendProgress: (progress: unknown) => void,
  ) => Promise<ReplyOf<Calls[Action]>>;
};

interface EndpointPlan<Calls extends Record<string, Call>, Caller> {
  calls: Calls;
  access: Access<Caller>;
  handlers: NoInfer<Handlers<Calls, Caller>>;
  options?: CallableOptions;
}

const envelopeSchema = z.object({ action: z.string(), input: z.unknown() });

function check<Schema extends z.ZodTypeAny>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new HttpsError('invalid-argument', `${issue?.path.join('.')}: ${issue?.message}`);
}

/** Every callable goes through here, so none can skip the caller's or the input's check. */
export function serve<Calls extends Record<string, Call>, Caller>(
  server: Server,
  { calls, access, handlers, options = {} }: EndpointPlan<Calls, Caller>,
): Endpoint {
  return onCall(options, async ({ auth, data }, response) => {
    if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.');
    try {
      const caller = await access(server, auth);
      const { action, input } = check(envelopeSchema, data);
      const call = Object.values(calls).find((known) => known.action === action);
      if (!call) throw new HttpsError('invalid-argument', 'There is no such action.');
      const handle = handlers[action as keyof Calls];
      const sendProgress = (progress: unknown): void => void response?.sendChunk(progress);
      return withoutUndefined(await handle(check(call.request, input), caller, sendProgress));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      throw new HttpsError('failed-precondition', error.message, {
        reason: error.reason,
        message: error.message,
      });
    }
  });
}
