import type { WatchStatus } from '@/domain/entities/libraryEntry';
import { SHELF_SORTS, type ShelfSort } from '@/domain/policies/library/shelf';

const BY_DATE = { usual: 'Newest first', reversed: 'Oldest first' };
const BY_SCORE = { usual: 'Highest first', reversed: 'Lowest first' };

export const SORT_LOOKS: Record<ShelfSort, { label: string; usual: string; reversed: string }> = {
  added: { label: 'Date added', ...BY_DATE },
  title: { label: 'Title', usual: 'A to Z', reversed: 'Z to A' },
  watched: { label: 'Date watched', ...BY_DATE },
  myRating: { label: 'My rating', ...BY_SCORE },
  rating: { label: 'Rating', ...BY_SCORE },
  year: { label: 'Year', ...BY_DATE },
  runtime: { label: 'Runtime', usual: 'Shortest first', reversed: 'Longest first' },
};

export function sortsOn(status: WatchStatus): ShelfSort[] {
  return SHELF_SORTS.filter((sort) => sort !== 'watched' || status === 'watched');
}
