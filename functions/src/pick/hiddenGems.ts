import type { CatalogueTitle } from '../snapshot/pointer';

const MIN_RATING = 7.5;
/** Relative to the most-voted title, so that it holds at any scale of vote counts. */
const MAX_VOTE_SHARE = 0.03;

/** Returns a predicate for "well rated and less known". `titles` is in descending order of votes. */
export function hiddenGemTest(
  titles: readonly CatalogueTitle[],
): (title: CatalogueTitle) => boolean {
  const maxVotes = MAX_VOTE_SHARE * (titles[0]?.votes ?? 0);
  return ({ rating = 0, votes = 0 }) => rating >= MIN_RATING && votes <= maxVotes;
}
