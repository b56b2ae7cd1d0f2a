import { sortBy } from 'es-toolkit';
import { FieldValue, GrpcStatus, Timestamp, type Firestore } from 'firebase-admin/firestore';
import type { TrendScore } from '@/domain/entities/chart';
import { TOP_RATED } from '@/domain/policies/charts';
import { pagesOf } from '../shared/pagesOf';
import type { Server } from '../shared/server';
import { writeAll } from '../shared/writeAll';
import { readPart, writePart } from '../snapshot/parts';
import { readPointer } from '../snapshot/pointer';
import { publish } from '../snapshot/publish';
import { countEntries, ENTRIES_AT_ONCE } from './ledger';
import { dayNumber, scoreTally, TREND_SCORES, type Tally } from './tally';

/** A write can become visible a little after its stamp. */
const OVERLAP_MS = 60_000;
/** A backlog is left to later runs, so that each ends, and publishes, within its time and memory. */
const PER_RUN = { countingMs: 300_000, titles: 50_000 };

async function countChangedEntries({ db, now }: Server, today: number): Promise<void> {
  const stopAt = now() + PER_RUN.countingMs;
  const state = await db.doc('jobs/trends').get();
  const settledUntil = state.readTime.toMillis() - OVERLAP_MS;
  const changed = db
    .collectionGroup('libraryEntries')
    .where('syncedAt', '>=', Timestamp.fromMillis(state.get('countedUntil') ?? 0))
    .orderBy('syncedAt')
    .select('syncedAt', 'addedAt', 'imported', 'deleted');

  for await (const entries of pagesOf(changed, ENTRIES_AT_ONCE)) {
    await countEntries(db, entries, today);
    const reached = entries.at(-1)?.get('syncedAt').toMillis();
    await state.ref.set({ countedUntil: Math.min(reached, settledUntil) });
    if (now() > stopAt) return;
  }
  await state.ref.set({ countedUntil: settledUntil });
}

async function publishScores(db: Firestore, changed: TrendScore[]): Promise<void> {
  const { trends } = await readPointer(db);
  const earlier = trends ? await readPart(db, trends) : [];
  const latest = new Map([...earlier, ...changed].map((score) => [score.imdbId, score]));
  const charted = [...latest.values()].filter(
    (score) => score.adds30d > 0 || score.entries >= TOP_RATED.minEntries,
  );
  await publish(db, { trends: await writePart(db, sortBy(charted, ['imdbId']), trends) });
}

async function scoreDueTitles(db: Firestore, today: number): Promise<void> {
  const tallies = db.collection(TREND_SCORES);
  const due = await tallies.where('dueOn', '<=', today).limit(PER_RUN.titles).get();
  if (due.empty) return;
  const scored = due.docs.map((tally) => ({ tally, ...scoreTally(tally.data() as Tally, today) }));

  // Published first: a run that dies here leaves the titles due, and the next repeats the work.
  const scores = scored.map(({ score }) => score);
  await publishScores(db, scores);
  await writeAll(db, scored, (batch, { tally, score, dueOn, expiredDays }) => {
    const fields = {
      adds7d: score.adds7d,
      adds30d: score.adds30d,
      dueOn: dueOn ?? FieldValue.delete(),
      ...Object.fromEntries(expiredDays.map((day) => [`addsByDay.${day}`, FieldValue.delete()])),
    };
    batch.update(tally.ref, fields, { lastUpdateTime: tally.updateTime });
  }).catch((error: { code?: number }) => {
    // An account purge changed a tally after it was read. It stays due for the next run.
    if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
  });
}

/** Reads only the entries changed since the last run, and the titles whose score changes today. */
export async function updateTrends(server: Server): Promise<void> {
  const today = dayNumber(server.now());
  await countChangedEntries(server, today);
  await scoreDueTitles(server.db, today);
}
