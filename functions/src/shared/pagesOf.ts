import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

/** Walks an ordered query of any size, holding one page at a time. */
export async function* pagesOf(
  query: Query,
  size: number,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  let page = query.limit(size);
  for (;;) {
    const { docs } = await page.get();
    if (docs.length > 0) yield docs;
    if (docs.length < size) return;
    page = page.startAfter(docs.at(-1));
  }
}
