import { sumBy } from 'es-toolkit';
import { derived } from '../catalogue/derived';
import type { CatalogueTitle } from '../snapshot/pointer';

const WELL_RATED = 7.5;
/** The well-known titles are those that hold this share of all votes between them. */
const FAMOUS_SHARE = 0.9;

/** Well rated and less known, whatever the size of the catalogue and of its vote counts. */
export const hiddenGemTest = derived((bestKnownFirst: readonly CatalogueTitle[]) => {
  const votesOf = (title: CatalogueTitle): number => title.votes ?? 0;
  let votesLeft = FAMOUS_SHARE * sumBy(bestKnownFirst, votesOf);
  let famousFrom = Infinity;
  for (const title of bestKnownFirst) {
    if (votesLeft <= 0) break;
    famousFrom = votesOf(title);
    votesLeft -= famousFrom;
  }
  return (title: CatalogueTitle): boolean =>
    (title.rating ?? 0) >= WELL_RATED && votesOf(title) < famousFrom;
});
