import type { Call, ReplyOf, RequestOf } from '@/domain/calls/call';

export interface Backend {
  /** Rejects with a Refusal when the server names a rule, and otherwise with the cause. */
  call: <C extends Call>(call: C, request: RequestOf<C>) => Promise<ReplyOf<C>>;
}
