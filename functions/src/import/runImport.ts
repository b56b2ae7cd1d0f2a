import { omit } from 'es-toolkit';
import {
  importKindSchema,
  type ImportKind,
  type ImportOptions,
  type ImportProgress,
  type ImportReport,
} from '@/domain/calls/importCalls';
import { Refusal } from '@/domain/calls/Refusal';
import { countOf } from '@/domain/policies/wording';
import type { Server } from '../shared/server';
import { readPart } from '../snapshot/parts';
import { readPointer } from '../snapshot/pointer';
import type { Fence } from '../snapshot/publish';
import { applyPlan } from './applyPlan';
import { withImportLock } from './importLock';
import type { ImportPlan, Planner } from './importPlan';
import { planAvailability } from './planAvailability';
import { planServices } from './planServices';
import { planTitles } from './planTitles';
import { unpackFile } from './unpackFile';

interface ImportRequest extends ImportOptions {
  kind: ImportKind;
  gzipped: Buffer;
  onProgress?: (progress: ImportProgress) => void;
}

const PLANNERS: Record<ImportKind, Planner> = {
  services: planServices,
  titles: planTitles,
  availability: planAvailability,
};

/** Bad rows are reported alone, because they are the likely cause of any excessive removals. */
function findObjections(
  { read, removalWarnings = [] }: ImportPlan,
  options: ImportOptions,
): string[] {
  const { count, details } = read.badRows;
  const hasValidRows = count < read.rows;
  if (count > 0 && !(options.skipBadRows && hasValidRows)) {
    const list = [`The file has ${countOf(count, 'bad row')}:`, ...details].join('\n  ');
    const advice = hasValidRows ? 'To import the rest, add --skip-bad-rows.' : 'It has no others.';
    return [`${list}\n${advice}`];
  }
  if (removalWarnings.length === 0 || options.allowRemovals) return [];
  return [
    [...removalWarnings, 'If those offers have really gone, add --allow-removals.'].join('\n'),
  ];
}

/** Checks the whole file against the catalogue and, unless it is refused or a dry run, applies it. */
export async function runImport(server: Server, request: ImportRequest): Promise<ImportReport> {
  const { db, now } = server;
  const { kind, onProgress = () => {} } = request;

  const run = async (fence?: Fence): Promise<ImportReport> => {
    const pointer = await readPointer(db);
    const unsettled = pointer.unfinished?.[kind];
    const unsettledIds = unsettled ? await readPart(db, unsettled) : [];
    const context = { db, pointer, unsettledIds, onProgress, startedAt: now() };
    const plan = await PLANNERS[kind](unpackFile(request.gzipped), context);
    const objections = findObjections(plan, request);

    if (fence) {
      if (objections.length > 0) {
        throw new Refusal('needs-consent', [...objections, 'Nothing was changed.'].join('\n\n'));
      }
      await applyPlan(plan, { ...context, kind, fence });
    }
    return {
      ...omit(plan.read, ['openEnd']),
      ...plan.changes,
      objections,
      unfinished: importKindSchema.options.filter(
        (other) => pointer.unfinished?.[other] && !(fence && other === kind),
      ),
      documentsWritten: fence ? plan.documentIds.length : 0,
      peakMb: Math.round(process.resourceUsage().maxRSS / 1024),
    };
  };
  return request.dryRun ? run() : withImportLock(server, kind, run);
}
