import { setImmediate as nextTurn } from 'node:timers/promises';
import type { DocumentData, Firestore } from 'firebase-admin/firestore';
import type { ChangeCounts, ImportProgress, ImportReport } from '@/domain/calls/importCalls';
import type { Instant } from '@/domain/entities/primitives';
import type { Pointer } from '../snapshot/pointer';
import type { RowsRead, Steps } from './rows/readRows';

/** All that a file would change, worked out before anything is written. */
export interface ImportPlan {
  read: RowsRead;
  changes: ChangeCounts & Pick<ImportReport, 'unknownGenres' | 'pairs'>;
  /** Signs that its removals are unintended. */
  removalWarnings?: string[];
  /** The documents to write, in the collection named after the import's kind. */
  documentIds: string[];
  /** Undefined deletes the document. */
  documentOf: (id: string) => DocumentData | undefined;
  writeParts: () => Promise<Pointer>;
}

export interface PlanContext {
  db: Firestore;
  startedAt: Instant;
  pointer: Pointer;
  /** Documents that an interrupted import may have left at odds with the snapshot. */
  unsettledIds: string[];
  onProgress: (progress: ImportProgress) => void;
}

export type Planner = (text: string, context: PlanContext) => Promise<ImportPlan>;

/** Without these pauses, no progress could be sent and the lock could not be renewed. */
export async function stepThrough<Result>(
  steps: Steps<Result>,
  { onProgress }: PlanContext,
): Promise<Result> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    onProgress(step.value);
    await nextTurn();
  }
}
