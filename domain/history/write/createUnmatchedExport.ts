import { groupBy } from 'es-toolkit/array';
import { utcDay } from '@/domain/policies/calendar';
import type { TextFile } from '@/domain/services/FileTransfer';
import type { HistoryRow } from '../historyFile';
import { getTitleKey } from '../matchHistory';
import { mergeRows, resolveStatus } from '../mergeEntry';
import { formatCsv, getExactRating } from './formatCsv';

/** Without it, Excel decodes the file in the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** One record for each list that the title is on, or a single one if it is on none. */
function toRecords(titleRows: HistoryRow[]): object[] {
  const { imdbId, name, year } = titleRows[0]?.title ?? {};
  const fields = mergeRows(titleRows);
  const listRows = titleRows.filter((row) => row.list);
  return (listRows.length > 0 ? listRows : [undefined]).map((listRow) => ({
    Title: name,
    Year: year,
    imdbID: imdbId,
    Status: resolveStatus(fields),
    Rating: getExactRating(fields),
    WatchedDate: fields.watchedOn,
    AddedDate: fields.addedAt === undefined ? undefined : utcDay(fields.addedAt),
    Season: fields.season,
    Episode: fields.episode,
    List: listRow?.list?.name,
    Position: listRow?.position,
    Note: fields.note,
  }));
}

/** A CSV with all that the rows state, which can be imported once the catalogue has the titles. */
export function createUnmatchedExport(rows: readonly HistoryRow[]): TextFile {
  const rowsByTitle = groupBy(rows, (row) => getTitleKey(row.title));
  return {
    name: 'houselights-import-later.csv',
    mimeType: 'text/csv',
    text: BYTE_ORDER_MARK + formatCsv(Object.values(rowsByTitle).flatMap(toRecords)),
  };
}
