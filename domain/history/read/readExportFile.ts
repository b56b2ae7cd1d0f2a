import { z } from 'zod/v3';
import { Refusal } from '@/domain/calls/Refusal';
import { hiddenTitleSchema } from '@/domain/entities/libraryEntry';
import { subscriptionSchema } from '@/domain/entities/subscription';
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  exportedEntrySchema,
  exportedListItemSchema,
  exportedListSchema,
} from '../exportFormat';
import type { HistoryFile, HistoryRow, SkippedRow } from '../historyFile';
import { assertWithinLimit } from '../historyLimits';

const signatureSchema = z.object({ format: z.literal(EXPORT_FORMAT) });
const versionSchema = z.object({ version: z.number() });
const recordsSchema = z.array(z.unknown()).default([]);
const sectionsSchema = versionSchema.extend({
  library: recordsSchema,
  lists: recordsSchema,
  subscriptions: recordsSchema,
  hiddenTitles: recordsSchema,
});
const namedSubscriptionSchema = subscriptionSchema.refine(
  ({ serviceId, customName }) => serviceId ?? customName,
  { path: ['service'] },
);

export function isExportFile(json: unknown): boolean {
  return signatureSchema.safeParse(json).success;
}

function parseSections(json: unknown): z.infer<typeof sectionsSchema> {
  if ((versionSchema.safeParse(json).data?.version ?? 0) > EXPORT_VERSION) {
    throw new Refusal(
      'newer-version',
      'The file comes from a newer version of Houselights. Update the app, then import it.',
    );
  }
  const sections = sectionsSchema.safeParse(json).data;
  if (!sections) throw new Refusal('bad-file', 'The file is damaged. Export your data again.');
  return sections;
}

export function readExportFile(fileName: string, json: unknown): HistoryFile {
  const sections = parseSections(json);
  assertWithinLimit('rows', sections.library.length);
  const skippedRows: SkippedRow[] = [];

  function parseRecords<Value>(label: string, items: unknown[], schema: z.ZodType<Value>): Value[] {
    return items.flatMap((item, index) => {
      const result = schema.safeParse(item);
      if (result.success) return [result.data];
      skippedRows.push({
        location: `${fileName}, ${label} ${index + 1}`,
        reason: `Its ${result.error.issues[0]?.path.join(' ') || 'data'} can’t be read.`,
      });
      return [];
    });
  }

  const entryRows = parseRecords('library entry', sections.library, exportedEntrySchema).map(
    ({ imdbId, name, year, ...fields }): HistoryRow => ({ title: { imdbId, name, year }, fields }),
  );
  const lists = parseRecords('list', sections.lists, exportedListSchema);
  const itemRows = lists.flatMap((list) =>
    parseRecords(`${list.name} item`, list.items, exportedListItemSchema).map(
      ({ addedAt, ...title }): HistoryRow => ({
        title,
        fields: { addedAt },
        list,
        isListItemOnly: true,
      }),
    ),
  );
  return {
    name: fileName,
    source: 'Houselights',
    rows: [...entryRows, ...itemRows],
    records: {
      lists,
      subscriptions: parseRecords('subscription', sections.subscriptions, namedSubscriptionSchema),
      hiddenTitles: parseRecords('hidden title', sections.hiddenTitles, hiddenTitleSchema),
    },
    skippedRows,
  };
}
