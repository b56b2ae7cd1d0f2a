import type { TitleReference } from '@/domain/calls/historyCalls';
import type { HiddenTitle, LibraryEntry } from '@/domain/entities/libraryEntry';
import type { Instant } from '@/domain/entities/primitives';
import type { Subscription } from '@/domain/entities/subscription';

/** What a file states about a library entry. An absent field is unknown. */
export type EntryFields = Partial<Omit<LibraryEntry, 'imdbId' | 'imported'>>;

export interface SourceList {
  name: string;
  /** Only a Houselights export has list ids. */
  id?: string;
  createdAt?: Instant;
}

export interface HistoryRow {
  title: TitleReference;
  fields: EntryFields;
  list?: SourceList;
  position?: number;
  /** The score is the viewer's present rating, which outranks that of any one viewing. */
  hasCurrentRating?: boolean;
  /** The row is a list item that implies no library entry. */
  isListItemOnly?: boolean;
  /** An episode, game or podcast: skipped, and not reported as missing, if it has no match. */
  hasUnsupportedType?: boolean;
}

export interface SkippedRow {
  /** Such as "diary.csv, line 12". */
  location: string;
  titleName?: string;
  reason: string;
}

/** What the rows of a file mean, when its content does not say. */
export type Destination = 'watched' | 'watchlist' | 'list';

export interface HistoryFile {
  name: string;
  source: 'Letterboxd' | 'IMDb' | 'Trakt' | 'Houselights';
  rows: HistoryRow[];
  skippedRows: SkippedRow[];
  /** Inferred from `name`, so the viewer may change it. */
  destination?: Destination;
  /** The records of a Houselights export that are not rows. `lists` includes empty ones. */
  records?: { lists: SourceList[]; subscriptions: Subscription[]; hiddenTitles: HiddenTitle[] };
}

export interface History {
  files: HistoryFile[];
  /** Archive members that are left out on purpose, or hold no titles. */
  ignoredFileNames: string[];
}
