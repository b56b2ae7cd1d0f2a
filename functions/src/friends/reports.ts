import { orderBy, union } from 'es-toolkit';
import { Refusal } from '@/domain/calls/Refusal';
import { reportCalls } from '@/domain/calls/reportCalls';
import type { UserProfile } from '@/domain/entities/profile';
import type { Recommendation } from '@/domain/entities/recommendation';
import type { Report, ReportReason } from '@/domain/entities/report';
import { operatorsOnly } from '../shared/access';
import { serve, type Endpoint } from '../shared/serve';
import type { Server } from '../shared/server';
import { recommendationsBetween } from './records';

const QUOTED_NOTES = 20;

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
  const [earlier, received] = await Promise.all([
    ref.get(),
    recommendationsBetween(db, reported.authId, reporter.authId).get(),
  ]);
  const recommendations = received.docs.map((stored) => stored.data() as Recommendation);
  const notes = orderBy(recommendations, ['createdAt'], ['desc']).flatMap(({ note }) => note ?? []);
  await ref.set({
    reporterId: reporter.authId,
    reporterUsername: reporter.username,
    reportedId: reported.authId,
    reportedUsername: reported.username,
    reason,
    notes: union(notes, earlier.get('notes') ?? []).slice(0, QUOTED_NOTES),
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
