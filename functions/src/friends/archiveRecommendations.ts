import { pick } from 'es-toolkit';
import type { Recommendation } from '@/domain/entities/recommendation';
import type { Server } from '../shared/server';
import { writeAll } from '../shared/writeAll';
import { querySent } from './records';

/**
 * Deletes the recommendations between two people from both Inboxes. Their notes move to the
 * server-only `archivedNotes`, so that a report filed after a block can still quote them.
 */
export async function archiveRecommendations(
  { db }: Server,
  firstId: string,
  secondId: string,
): Promise<void> {
  const results = await Promise.all([
    querySent(db, 'recommendations', firstId, secondId).get(),
    querySent(db, 'recommendations', secondId, firstId).get(),
  ]);
  const snapshots = results.flatMap((result) => result.docs);
  await writeAll(db, snapshots, (batch, snapshot) => {
    const recommendation = snapshot.data() as Recommendation;
    batch.delete(snapshot.ref);
    if (recommendation.note) {
      batch.set(
        db.doc(`archivedNotes/${snapshot.id}`),
        pick(recommendation, ['fromId', 'toId', 'note', 'createdAt']),
      );
    }
  });
}
