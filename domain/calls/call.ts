import type { z } from 'zod/v3';

interface Shapes {
  request: z.ZodTypeAny;
  reply: z.ZodTypeAny;
}

/** One thing that the server does, with the shapes that both sides check. */
export interface Call extends Shapes {
  endpoint: string;
  action: string;
}

export type RequestOf<C extends Shapes> = z.input<C['request']>;
export type CheckedRequestOf<C extends Shapes> = z.output<C['request']>;
export type ReplyOf<C extends Shapes> = z.output<C['reply']>;

/** Groups actions under one Cloud Function, so that they share its warm instances. */
export function defineCalls<Actions extends Record<string, Shapes>>(
  endpoint: string,
  actions: Actions,
): { [Name in keyof Actions]: Actions[Name] & Pick<Call, 'endpoint' | 'action'> } {
  const named = Object.entries(actions).map(([action, shapes]) => [
    action,
    { ...shapes, endpoint, action },
  ]);
  return Object.fromEntries(named);
}
