import { countBy, groupBy, mapValues, sumBy, uniq } from 'es-toolkit';
import {
  FieldValue,
  type CollectionReference,
  type Firestore,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { dayNumber, MONTH, TREND_SCORES } from './tally';

/** Each entry can cost two writes, and they share a transaction. */
export const ENTRIES_AT_ONCE = 250;

interface Change {
  imdbId: string;
  held: boolean;
  /** Set when it counts as a recent add. */
  addedOn?: number;
}

/** A mark for each title that a viewer was ever counted for, saying whether they hold it now. */
function marksOf(db: Firestore, uid: string): CollectionReference {
  return db.collection(`users/${uid}/serverState/trends/trendMarks`);
}

const ownerOf = (entry: QueryDocumentSnapshot): string => entry.ref.parent.parent?.id ?? '';

function recentDayOf(entry: QueryDocumentSnapshot, today: number): number | undefined {
  const day = Math.min(dayNumber(entry.get('addedAt')), today);
  return !entry.get('imported') && today - day < MONTH ? day : undefined;
}

/** One write a title, however many viewers changed it, so that a hit causes no contention. */
function addToTallies(db: Firestore, transaction: Transaction, changes: Change[]): void {
  for (const [imdbId, ofTitle] of Object.entries(groupBy(changes, (change) => change.imdbId))) {
    const days = ofTitle.flatMap((change) => change.addedOn ?? []);
    const addsByDay = mapValues(countBy(days, String), (adds) => FieldValue.increment(adds));
    transaction.set(
      db.collection(TREND_SCORES).doc(imdbId),
      {
        imdbId,
        entries: FieldValue.increment(sumBy(ofTitle, (change) => (change.held ? 1 : -1))),
        dueOn: 0,
        ...(days.length > 0 && { addsByDay }),
      },
      { merge: true },
    );
  }
}

/**
 * Adds changed entries to their titles' tallies. The marks change in the same transaction, so an
 * entry seen twice, or removed and added again, counts as one add.
 */
export function countEntries(
  db: Firestore,
  entries: QueryDocumentSnapshot[],
  today: number,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const marks = await transaction.getAll(
      ...entries.map((entry) => marksOf(db, ownerOf(entry)).doc(entry.id)),
    );
    const uncounted = marks.flatMap((mark, at) => {
      const entry = entries[at];
      const held = !entry?.get('deleted');
      return entry && held !== (mark.get('held') ?? false) ? { entry, mark, held } : [];
    });
    if (uncounted.length === 0) return;

    const owners = uniq(uncounted.map(({ entry }) => ownerOf(entry)));
    const profiles = await transaction.getAll(...owners.map((uid) => db.doc(`users/${uid}`)));
    const live = profiles
      .filter((profile) => profile.exists && profile.get('deletionRequestedAt') === undefined)
      .map((profile) => profile.id);

    const changes: Change[] = [];
    for (const { entry, mark, held } of uncounted) {
      if (!live.includes(ownerOf(entry))) continue;
      transaction.set(mark.ref, { held });
      const addedOn = mark.exists ? undefined : recentDayOf(entry, today);
      changes.push({ imdbId: entry.id, held, addedOn });
    }
    addToTallies(db, transaction, changes);
  });
}

/** Takes a deleted viewer's library out of the titles' counts. Safe to run again. */
export async function uncountLibrary(db: Firestore, uid: string): Promise<void> {
  const held = marksOf(db, uid).where('held', '==', true).limit(ENTRIES_AT_ONCE);
  const uncounted = await db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(held);
    for (const mark of docs) transaction.delete(mark.ref);
    const changes = docs.map((mark) => ({ imdbId: mark.id, held: false }));
    addToTallies(db, transaction, changes);
    return docs.length;
  });
  if (uncounted === ENTRIES_AT_ONCE) await uncountLibrary(db, uid);
}
