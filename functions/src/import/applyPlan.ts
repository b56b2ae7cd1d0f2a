import { omit, union } from 'es-toolkit';
import type { DocumentData, WriteBatch } from 'firebase-admin/firestore';
import type { ImportKind } from '@/domain/calls/importCalls';
import { writeAll } from '../shared/writeAll';
import { writePart } from '../snapshot/parts';
import { pointerRef } from '../snapshot/pointer';
import { publish, type Fence } from '../snapshot/publish';
import type { ImportPlan, PlanContext } from './importPlan';

interface Run extends PlanContext {
  kind: ImportKind;
  fence: Fence;
}

function* documentsOf(plan: ImportPlan): Generator<{ id: string; data?: DocumentData }> {
  for (const id of plan.documentIds) yield { id, data: plan.documentOf(id) };
}

async function noteUnfinished(documentIds: string[], { db, kind, fence }: Run): Promise<void> {
  const unfinished = { [kind]: await writePart(db, documentIds) };
  const batch = db.batch().set(pointerRef(db), { unfinished }, { merge: true });
  fence(batch);
  await batch.commit();
}

function writeDocuments(plan: ImportPlan, { db, kind, fence, onProgress }: Run): Promise<void> {
  const fenced = new WeakSet<WriteBatch>();
  const total = plan.documentIds.length;
  return writeAll(
    db,
    documentsOf(plan),
    (batch, { id, data }) => {
      if (!fenced.has(batch)) fence(batch);
      fenced.add(batch);
      const ref = db.collection(kind).doc(id);
      if (data) batch.set(ref, data);
      else batch.delete(ref);
    },
    {
      bytesOf: (document) => JSON.stringify(document).length,
      onProgress: (done) => onProgress({ stage: 'Writing documents', done, total }),
    },
  );
}

/**
 * Documents can't all change at once. So their ids are noted first, and the note is dropped in the
 * write that publishes the snapshot: whatever happens between, the next import knows what to mend.
 */
export async function applyPlan(plan: ImportPlan, run: Run): Promise<void> {
  if (plan.documentIds.length > 0) {
    await noteUnfinished(union(plan.documentIds, run.unsettledIds), run);
    await writeDocuments(plan, run);
  }
  run.onProgress({ stage: 'Publishing', done: 0, total: 1 });
  const unfinished = omit(run.pointer.unfinished ?? {}, [run.kind]);
  await publish(run.db, { ...(await plan.writeParts()), unfinished }, run.fence);
  run.onProgress({ stage: 'Publishing', done: 1, total: 1 });
}
