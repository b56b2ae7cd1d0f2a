import type { WatchStatus } from '@/domain/entities/libraryEntry';
import { ENTRY_SORTS, type EntrySort } from '@/domain/policies/library/entrySorter';

const BY_DATE = { usual: 'Newest first', reversed: 'Oldest first' };
const BY_SCORE = { usual: 'Highest first', reversed: 'Lowest first' };

export const SORT_LOOKS: Record<EntrySort, { label: string; usual: string; reversed: string }> = {
  added: { label: 'Date added', ...BY_DATE },
  title: { label: 'Title', usual: 'A to Z', reversed: 'Z to A' },
  watched: { label: 'Date watched', ...BY_DATE },
  myRating: { label: 'My rating', ...BY_SCORE },
  rating: { label: 'Rating', ...BY_SCORE },
  year: { label: 'Year', ...BY_DATE },
  runtime: { label: 'Runtime', usual: 'Shortest first', reversed: 'Longest first' },
};

export function sortsOn(status: WatchStatus): EntrySort[] {
  return ENTRY_SORTS.filter((sort) => sort !== 'watched' || status === 'watched');
}
