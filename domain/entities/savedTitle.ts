import type { LibraryEntry } from './libraryEntry';
import type { TitleCard } from './title';

export interface SavedTitle {
  entry: LibraryEntry;
  card: TitleCard;
}
