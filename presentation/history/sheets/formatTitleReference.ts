import type { TitleReference } from '@/domain/calls/historyCalls';

/** "Heat (1995)" */
export function formatTitleReference({ imdbId = '', name = imdbId, year }: TitleReference): string {
  return year ? `${name} (${year})` : name;
}
