import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { pagesOf } from './pagesOf';

/** Works through an ordered query. A document that fails holds up no other, and fails the run at its end. */
export async function forEachFound(
  query: Query,
  atOnce: number,
  work: (found: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  for await (const page of pagesOf(query, atOnce)) {
    await Promise.all(
      page.map((found) => work(found).catch((error: unknown) => failures.push(error))),
    );
  }
  if (failures.length > 0)
    throw new AggregateError(failures, 'The job could not finish every document.');
}
