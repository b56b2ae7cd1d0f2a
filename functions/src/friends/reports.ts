import { orderBy } from 'es-toolkit';
import { Refusal } from '@/domain/calls/Refusal';
import { reportCalls } from '@/domain/calls/reportCalls';
import type { UserProfile } from '@/domain/entities/profile';
import type { Report, ReportReason } from '@/domain/entities/report';
import { operatorsOnly } from '../shared/access';
import { serve, type Endpoint } from '../shared/serve';
import type { Server } from '../shared/server';
import { NOTE_COLLECTIONS, querySent } from './records';

const MAX_QUOTED_NOTES = 20;

/** Reporting someone again for the same reason brings the first report up to date. */
export async function fileReport(
  { db, now }: Server,
  reporter: UserProfile,
  reported: UserProfile,
  reason: ReportReason,
): Promise<null> {
  if (reporter.authId === reported.authId)
    throw new Refusal('oneself', 'You can’t report yourself.');
  const ref = db.doc(`reports/${reporter.authId}_${reported.authId}_${reason}`);
  const results = await Promise.all(
    NOTE_COLLECTIONS.map((name) => querySent(db, name, reported.authId, reporter.authId).get()),
  );
  const received = results.flatMap((result) => result.docs.map((snapshot) => snapshot.data()));
  const notes: string[] = orderBy(received, ['createdAt'], ['desc']).flatMap(
    ({ note }) => note ?? [],
  );
  await ref.set({
    reporterId: reporter.authId,
    reporterUsername: reporter.username,
    reportedId: reported.authId,
    reportedUsername: reported.username,
    reason,
    notes: notes.slice(0, MAX_QUOTED_NOTES),
    createdAt: now(),
  } satisfies Report);
  return null;
}

export function reportsEndpoint(server: Server): Endpoint {
  const reports = server.db.collection('reports');
  return serve(server, {
    calls: reportCalls,
    access: operatorsOnly,
    handlers: {
      async list({ limit }) {
        const [newest, all] = await Promise.all([
          reports.orderBy('createdAt', 'desc').limit(limit).get(),
          reports.count().get(),
        ]);
        return {
          reports: newest.docs.map((stored) => stored.data() as Report),
          total: all.data().count,
        };
      },
    },
  });
}
