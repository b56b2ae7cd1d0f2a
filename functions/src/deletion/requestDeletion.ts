import { hideFromOthers } from '../friends/forgetViewer';
import type { Server } from '../shared/server';

/** From the first write on, rules and callables treat the account as gone. The purge comes later. */
export async function requestDeletion(server: Server, uid: string): Promise<null> {
  await server.db.doc(`users/${uid}`).update({ deletionRequestedAt: server.now() });
  await hideFromOthers(server, uid);
  return null;
}
