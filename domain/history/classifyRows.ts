import type { TitleReference } from '@/domain/calls/historyCalls';
import type { TitleCard } from '@/domain/entities/title';
import { foldName } from '@/domain/policies/foldName';
import { applyDestination } from './destination';
import type { HistoryFile, HistoryRow, SkippedRow } from './historyFile';
import { getTitleKey, type TitleMatches } from './matchHistory';

/** The viewer's selection for each ambiguous title, by title key. Null is "none of these". */
export type Selections = ReadonlyMap<string, TitleCard | null>;

export interface MatchedRow extends HistoryRow {
  imdbId: string;
}

export interface AmbiguousTitle {
  key: string;
  title: TitleReference;
  candidates: TitleCard[];
}

/** Each row of the files is in exactly one of the first four arrays. */
export interface ClassifiedRows {
  matched: MatchedRow[];
  toChoose: HistoryRow[];
  notFound: HistoryRow[];
  skipped: SkippedRow[];
  /** Includes the titles that already have a selection. */
  ambiguousTitles: AmbiguousTitle[];
  /** The cards of the matched rows, by IMDb id. */
  cards: ReadonlyMap<string, TitleCard>;
}

/** Services often date a film a year apart, by its festival premiere or by its general release. */
export function differsOnlyInYear({ title, candidates }: AmbiguousTitle): boolean {
  const [candidate] = candidates;
  if (candidates.length > 1 || candidate?.type !== 'movie' || title.imdbId || !title.year)
    return false;
  return foldName(candidate.name) === foldName(title.name ?? '');
}

export function classifyRows(
  files: readonly HistoryFile[],
  matches: TitleMatches,
  selections: Selections = new Map(),
): ClassifiedRows {
  const matched: MatchedRow[] = [];
  const toChoose: HistoryRow[] = [];
  const notFound: HistoryRow[] = [];
  const skipped = files.flatMap((file) => file.skippedRows);
  const ambiguousTitles = new Map<string, AmbiguousTitle>();
  const cards = new Map<string, TitleCard>();

  function classifyRow(row: HistoryRow, file: HistoryFile): void {
    const { title } = row;
    const key = getTitleKey(title);
    const { card = selections.get(key), candidates = [] } = matches.get(key) ?? {};
    const isAmbiguous = candidates.length > 0 && !row.hasUnsupportedType && !file.records;
    if (isAmbiguous) ambiguousTitles.set(key, { key, title, candidates });
    if (card) cards.set(card.imdbId, card);

    // A Houselights export is restored whole, including titles that the catalogue has dropped.
    const imdbId = file.records ? title.imdbId : card?.imdbId;
    if (imdbId) {
      matched.push({ ...row, imdbId });
    } else if (row.hasUnsupportedType) {
      const reason = 'It is a single episode, a game or a podcast.';
      skipped.push({ location: file.name, titleName: title.name, reason });
    } else if (isAmbiguous && !selections.has(key)) {
      toChoose.push(row);
    } else {
      notFound.push(row);
    }
  }

  for (const file of files) for (const row of applyDestination(file)) classifyRow(row, file);
  return {
    matched,
    toChoose,
    notFound,
    skipped,
    cards,
    ambiguousTitles: [...ambiguousTitles.values()],
  };
}
