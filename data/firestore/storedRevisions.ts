import type { DocumentData, DocumentSnapshot } from 'firebase/firestore/lite';
import type { z } from 'zod/v3';
import { hiddenTitleSchema, libraryEntrySchema } from '@/domain/entities/libraryEntry';
import { listItemId, listItemSchema, namedListSchema } from '@/domain/entities/namedList';
import { preferencesSchema } from '@/domain/entities/profile';
import { subscriptionSchema } from '@/domain/entities/subscription';
import {
  PREFERENCES_ID,
  type TableName,
  type TableValues,
} from '@/domain/repositories/ViewerStore';
import type { Revision } from '../sync/SyncRemote';

const SCHEMAS: { [Name in TableName]: z.ZodType<TableValues[Name]> } = {
  entries: libraryEntrySchema,
  hiddenTitles: hiddenTitleSchema,
  lists: namedListSchema,
  listItems: listItemSchema,
  subscriptions: subscriptionSchema,
  preferences: preferencesSchema,
};

/** A record that cannot be read is passed over, so that it does not hold up the others. */
function parse(table: TableName, id: string, data: DocumentData): Revision[] {
  const value = data.deleted ? null : SCHEMAS[table].safeParse(data).data;
  const { updatedAt } = data;
  return value !== undefined && Number.isInteger(updatedAt) ? [{ id, value, updatedAt }] : [];
}

function itemsOf(watchlistId: string, { items, removed }: DocumentData): Revision[] {
  const records = [
    ...Object.entries<object>(items).map(([imdbId, item]) => ({ ...item, imdbId, watchlistId })),
    ...Object.entries(removed).map(([imdbId, updatedAt]) => ({
      imdbId,
      watchlistId,
      updatedAt,
      deleted: true,
    })),
  ];
  return records.flatMap((record) => parse('listItems', listItemId(record), record));
}

/** The records of one table that a document holds. */
export function storedRevisions(table: TableName, stored: DocumentSnapshot): Revision[] {
  const data = stored.data();
  if (!data) return [];
  if (table === 'listItems') return itemsOf(stored.id, data);
  return parse(table, table === 'preferences' ? PREFERENCES_ID : stored.id, data);
}
