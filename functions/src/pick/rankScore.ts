import { getGenreAffinities, type Taste } from './genreAffinity';
import type { PickIndex } from './pickIndex';
import { getSegmentAffinities } from './segmentAffinity';

/** Scores a title by its trend and votes, weighted by the viewer's affinities. */
export function createRankScorer(
  index: PickIndex,
  taste: Taste,
  currentYear: number,
): (titleIndex: number) => number {
  const { genreSetIndexes, segmentIndexes, trendScores, voteScores } = index;
  const genreAffinities = getGenreAffinities(index, taste);
  const { ageAndType, voteCount } = getSegmentAffinities(index, taste.rated, currentYear);

  return (titleIndex) => {
    const segmentIndex = segmentIndexes[titleIndex] ?? 0;
    const genreAffinity = genreAffinities[genreSetIndexes[titleIndex] ?? 0] ?? 1;
    // Viewers try a trending title outside their taste, but seldom one from the back catalogue.
    const backCatalogueWeight = genreAffinity * genreAffinity * (voteCount[segmentIndex] ?? 1);
    const popularity =
      (trendScores[titleIndex] ?? 0) + (voteScores[titleIndex] ?? 0) * backCatalogueWeight;
    return popularity * genreAffinity * (ageAndType[segmentIndex] ?? 1);
  };
}
