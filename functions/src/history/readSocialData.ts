import type { Firestore, Query } from 'firebase-admin/firestore';
import type { SocialData } from '@/domain/calls/exportCalls';
import type { Contact } from '@/domain/entities/friendship';
import type { Recommendation } from '@/domain/entities/recommendation';
import type { Report } from '@/domain/entities/report';

async function readDocuments<Value>(query: Query): Promise<Value[]> {
  return (await query.get()).docs.map((document) => document.data() as Value);
}

/** Names each exported field, because these documents also hold other people's data. */
export async function readSocialData(db: Firestore, uid: string): Promise<SocialData> {
  const recommendations = db.collection('recommendations');
  const [contacts, sent, received, reports] = await Promise.all([
    readDocuments<Contact>(db.collection(`users/${uid}/contacts`)),
    readDocuments<Recommendation>(recommendations.where('fromId', '==', uid)),
    readDocuments<Recommendation>(recommendations.where('toId', '==', uid)),
    readDocuments<Report>(db.collection('reports').where('reporterId', '==', uid)),
  ]);
  const usernamesByUid = new Map(contacts.map((contact) => [contact.uid, contact.username]));
  return {
    contacts: contacts.map(({ username, state, since }) => ({ username, state, since })),
    sentRecommendations: sent.map(({ toId, imdbId, titleName, note, createdAt }) => ({
      username: usernamesByUid.get(toId),
      imdbId,
      titleName,
      note,
      createdAt,
    })),
    receivedRecommendations: received.map(
      ({ from, imdbId, titleName, note, createdAt, state }) => ({
        username: from.username,
        imdbId,
        titleName,
        note,
        createdAt,
        state,
      }),
    ),
    filedReports: reports.map(({ reportedUsername, reason, createdAt }) => ({
      username: reportedUsername,
      reason,
      createdAt,
    })),
  };
}
