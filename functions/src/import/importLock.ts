import type { DocumentReference } from 'firebase-admin/firestore';
import type { ImportKind } from '@/domain/calls/importCalls';
import { Refusal } from '@/domain/calls/Refusal';
import type { Server } from '../shared/server';
import type { Fence } from '../snapshot/publish';

/** How long a killed import keeps others waiting. */
export const LEASE_MS = 30_000;
const RENEW_EVERY_MS = 8_000;

/** Each holder has a lease document of its own. Taking over deletes it, which fails its writes. */
function takeLease({ db, now }: Server, kind: ImportKind): Promise<DocumentReference> {
  const lock = db.doc('jobs/import');
  const leases = lock.collection('leases');
  const lease = leases.doc();
  return db.runTransaction(async (transaction) => {
    const heldId: string | undefined = (await transaction.get(lock)).get('leaseId');
    const held = heldId ? await transaction.get(leases.doc(heldId)) : undefined;
    if (held && held.get('expiresAt') > now()) {
      throw new Refusal(
        'import-running',
        `Another import (${held.get('kind')}) is running. Try again when it ends; if it was killed, that is within ${LEASE_MS / 1000} seconds.`,
      );
    }
    if (held?.exists) transaction.delete(held.ref);
    transaction.set(lock, { leaseId: lease.id });
    transaction.set(lease, { kind, expiresAt: now() + LEASE_MS });
    return lease;
  });
}

/**
 * Runs one import at a time. Every commit must pass through the fence, so that an import which
 * stalled and was taken over can write nothing more.
 */
export async function withImportLock<Result>(
  server: Server,
  kind: ImportKind,
  work: (fence: Fence) => Promise<Result>,
): Promise<Result> {
  const lease = await takeLease(server, kind);
  const renewal = (): { expiresAt: number } => ({ expiresAt: server.now() + LEASE_MS });
  // A missed renewal or release is harmless: the fence guards the data, and the lease lapses.
  const timer = setInterval(() => lease.update(renewal()).catch(() => {}), RENEW_EVERY_MS);
  try {
    return await work((commit) => commit.update(lease, renewal()));
  } catch (error) {
    if ((await lease.get()).exists) throw error;
    throw new Refusal('import-overtaken', 'This import stalled, and another took over from it.');
  } finally {
    clearInterval(timer);
    await lease.delete().catch(() => {});
  }
}
