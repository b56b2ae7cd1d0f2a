import { noop, range } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { ImportKind } from '@/domain/calls/importCalls';
import { Refusal } from '@/domain/calls/Refusal';
import type { Server } from '../shared/server';
import type { Fence } from '../snapshot/publish';

/** How long a killed import blocks the next one. */
export const LEASE_MS = 30_000;
const RENEWAL_INTERVAL_MS = 8_000;
/** Commits rotate through this many fence documents, because writes to one would serialise them. */
const FENCE_COUNT = 16;

const getFenceRef = (lease: DocumentReference, index: number): DocumentReference =>
  lease.collection('fences').doc(String(index % FENCE_COUNT));

const listLeaseRefs = (lease: DocumentReference): DocumentReference[] => [
  lease,
  ...range(FENCE_COUNT).map((index) => getFenceRef(lease, index)),
];

/** Each holder has its own lease and fence documents. A takeover deletes them, which fails its commits. */
function acquireLease({ db, now }: Server, kind: ImportKind): Promise<DocumentReference> {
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
    for (const ref of held?.exists ? listLeaseRefs(held.ref) : []) transaction.delete(ref);
    transaction.set(lock, { leaseId: lease.id });
    const fields = { kind, expiresAt: now() + LEASE_MS };
    for (const ref of listLeaseRefs(lease)) transaction.set(ref, fields);
    return lease;
  });
}

async function releaseLease({ db }: Server, lease: DocumentReference): Promise<void> {
  const batch = db.batch();
  for (const ref of listLeaseRefs(lease)) batch.delete(ref);
  await batch.commit();
}

/**
 * Runs one import at a time. `work` must pass every commit through `fence`, so that an import which
 * stalled and was taken over can write nothing more.
 */
export async function withImportLock<Result>(
  server: Server,
  kind: ImportKind,
  work: (fence: Fence) => Promise<Result>,
): Promise<Result> {
  const lease = await acquireLease(server, kind);
  const getRenewal = (): { expiresAt: number } => ({ expiresAt: server.now() + LEASE_MS });
  // A failed renewal or release is harmless: the fence protects the data, and the lease expires.
  const timer = setInterval(() => lease.update(getRenewal()).catch(noop), RENEWAL_INTERVAL_MS);
  let commitCount = 0;
  try {
    return await work((commit) => commit.update(getFenceRef(lease, commitCount++), getRenewal()));
  } catch (error) {
    if ((await lease.get()).exists) throw error;
    throw new Refusal('import-overtaken', 'This import stalled, and another took over from it.');
  } finally {
    clearInterval(timer);
    await releaseLease(server, lease).catch(noop);
  }
}
