import { FieldValue, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { DAY_MS } from '@/domain/policies/calendar';

/** What one viewer has been counted for: whether each title is in their library now. */
type Ledger = Record<string, boolean>;

export const dayNumber = (at: number): number => Math.floor(at / DAY_MS);
export const TREND_WINDOW_DAYS = 30;

/**
 * Adds one viewer's changed entries to the titles' tallies. The ledger changes in the same
 * transaction, so an entry seen twice, or removed and added again, counts as one add.
 */
export async function countEntries(
  db: Firestore,
  uid: string,
  entries: QueryDocumentSnapshot[],
  today: number,
): Promise<void> {
  const ledgerRef = db.doc(`users/${uid}/serverState/trendLedger`);
  await db.runTransaction(async (transaction) => {
    const [profile, stored] = await transaction.getAll(db.doc(`users/${uid}`), ledgerRef);
    if (!profile?.exists || profile.get('deletionRequestedAt') !== undefined) return;

    const ledger: Ledger = JSON.parse(stored?.get('json') ?? '{}');
    const uncounted = entries.filter(
      (entry) => !entry.get('deleted') !== (ledger[entry.id] ?? false),
    );
    for (const entry of uncounted) {
      const held = !entry.get('deleted');
      const day = Math.min(dayNumber(entry.get('addedAt')), today);
      const isRecentAdd =
        held && !(entry.id in ledger) && !entry.get('imported') && today - day < TREND_WINDOW_DAYS;
      transaction.set(
        db.doc(`trendScores/${entry.id}`),
        {
          imdbId: entry.id,
          entries: FieldValue.increment(held ? 1 : -1),
          touched: true,
          ...(isRecentAdd && { addsByDay: { [day]: FieldValue.increment(1) } }),
        },
        { merge: true },
      );
      ledger[entry.id] = held;
    }
    if (uncounted.length > 0) transaction.set(ledgerRef, { json: JSON.stringify(ledger) });
  });
}
