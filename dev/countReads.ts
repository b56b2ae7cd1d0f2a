import { mock } from 'node:test';
import { sumBy } from 'es-toolkit';
import { Firestore, Query, QuerySnapshot, Transaction } from 'firebase-admin/firestore';

/** An empty query is billed as one read. */
function countBilledReads(reply: unknown): number {
  if (Array.isArray(reply)) return reply.length;
  return reply instanceof QuerySnapshot ? Math.max(reply.size, 1) : 1;
}

/** Counts the document reads that the Admin SDK makes in this process during `work`. */
export async function countReads<Result>(
  work: () => Result | Promise<Result>,
): Promise<{ result: Result; reads: number }> {
  // A document's own `get` goes through `getAll`.
  const spies = [
    mock.method(Firestore.prototype, 'getAll'),
    mock.method(Query.prototype, 'get'),
    mock.method(Transaction.prototype, 'get'),
    mock.method(Transaction.prototype, 'getAll'),
  ];
  try {
    const result = await work();
    const calls = spies.flatMap<{ result: unknown }>((spy) => spy.mock.calls);
    const replies = await Promise.all(calls.map((call) => call.result));
    return { result, reads: sumBy(replies, countBilledReads) };
  } finally {
    mock.reset();
  }
}
