export type Side = 'both' | 'onlyMe' | 'onlyThem';

/** IMDb ids. */
export type Comparison = Record<Side, string[]>;

export function compareWatchlists(mine: readonly string[], theirs: readonly string[]): Comparison {
  const [isMine, isTheirs] = [new Set(mine), new Set(theirs)];
  return {
    both: mine.filter((imdbId) => isTheirs.has(imdbId)),
    onlyMe: mine.filter((imdbId) => !isTheirs.has(imdbId)),
    onlyThem: theirs.filter((imdbId) => !isMine.has(imdbId)),
  };
}
