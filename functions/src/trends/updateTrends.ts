import { chunk, groupBy, pickBy, sum } from 'es-toolkit';
import { Timestamp, type DocumentData, type Firestore } from 'firebase-admin/firestore';
import type { TrendScore } from '@/domain/entities/chart';
import { TOP_RATED } from '@/domain/policies/charts';
import type { Server } from '../shared/server';
import { writeAll } from '../shared/writeAll';
import { readPart, writePart } from '../snapshot/parts';
import { readPointer } from '../snapshot/pointer';
import { publish } from '../snapshot/publish';
import { countEntries, dayNumber, TREND_WINDOW_DAYS } from './ledger';

const PAGE_SIZE = 400;
const VIEWERS_AT_ONCE = 10;
/** A write can become visible a little after its stamp. */
const OVERLAP_MS = 60_000;

async function countChangesSince(db: Firestore, since: number, today: number): Promise<void> {
  let query = db
    .collectionGroup('libraryEntries')
    .where('syncedAt', '>=', Timestamp.fromMillis(since))
    .orderBy('syncedAt')
    .limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await query.get();
    const byViewer = groupBy(docs, (entry) => entry.ref.path.split('/')[1] ?? '');
    for (const viewers of chunk(Object.entries(byViewer), VIEWERS_AT_ONCE)) {
      await Promise.all(viewers.map(([uid, entries]) => countEntries(db, uid, entries, today)));
    }
    if (docs.length < PAGE_SIZE) return;
    query = query.startAfter(docs.at(-1));
  }
}

function addsWithin(tally: DocumentData, days: number, today: number): Record<string, number> {
  const addsByDay: Record<string, number> = tally.addsByDay ?? {};
  return pickBy(addsByDay, (_, day) => today - Number(day) < days) as Record<string, number>;
}

function scoreOf(tally: DocumentData, today: number): TrendScore {
  return {
    imdbId: tally.imdbId,
    adds7d: sum(Object.values(addsWithin(tally, 7, today))),
    adds30d: sum(Object.values(addsWithin(tally, TREND_WINDOW_DAYS, today))),
    entries: tally.entries,
  };
}

async function publishScores(db: Firestore, changed: TrendScore[]): Promise<void> {
  const { trends } = await readPointer(db);
  const earlier = trends ? await readPart(db, trends) : [];
  const latest = new Map([...earlier, ...changed].map((score) => [score.imdbId, score]));
  const charted = [...latest.values()].filter(
    (score) => score.adds30d > 0 || score.entries >= TOP_RATED.minEntries,
  );
  await publish(db, { trends: await writePart(db, charted, trends) });
}

/** Reads the entries changed since the last run and, once a day, the titles added this month. */
export async function updateTrends({ db, now }: Server): Promise<void> {
  const today = dayNumber(now());
  const stateRef = db.doc('jobs/trends');
  const state = await stateRef.get();
  await countChangesSince(db, state.get('countedUntil') ?? 0, today);

  const scores = db.collection('trendScores');
  const due = [scores.where('touched', '==', true)];
  if (state.get('day') !== today) due.push(scores.where('adds30d', '>', 0));
  const found = (await Promise.all(due.map((query) => query.get()))).flatMap(({ docs }) => docs);
  const tallies = [...new Map(found.map((tally) => [tally.id, tally.data()])).values()];

  if (tallies.length > 0)
    await publishScores(
      db,
      tallies.map((tally) => scoreOf(tally, today)),
    );
  await writeAll(db, tallies, (batch, tally) =>
    batch.update(scores.doc(tally.imdbId), {
      ...scoreOf(tally, today),
      addsByDay: addsWithin(tally, TREND_WINDOW_DAYS, today),
      touched: false,
    }),
  );
  await stateRef.set({ day: today, countedUntil: state.readTime.toMillis() - OVERLAP_MS });
}
