import { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { vi } from 'vitest';

/** The document reads that Firestore would bill for the server's work. An empty query costs one. */
export async function countReads<Result>(work: () => Result | Promise<Result>) {
  // A document's own `get` goes through `getAll`.
  const spies = [
    vi.spyOn(Firestore.prototype, 'getAll'),
    vi.spyOn(Query.prototype, 'get'),
    vi.spyOn(Transaction.prototype, 'get'),
    vi.spyOn(Transaction.prototype, 'getAll'),
  ];
  try {
    const result = await work();
    const replies = spies.flatMap((spy) => spy.mock.settledResults.map(({ value }) => value));
    const reads = replies.reduce((sum, reply) => sum + (reply.length || reply.size || 1), 0);
    return { result, reads };
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
}
