import { partition } from 'es-toolkit';
import type { TitleCard } from '@/domain/entities/title';
import { genreLikeness, sharePerson } from '@/domain/policies/pick/likeness';
import { isIncluded, type WatchContext } from '@/domain/policies/whereToWatch';
import type { CatalogueView } from '../catalogue/CatalogueView';
import type { CatalogueTitle } from '../snapshot/pointer';
import { getFranchiseKey, hasFranchiseKey } from './franchise';
import { getPickIndex, getSegment, type Segment } from './pickIndex';
import { TopK } from './TopK';

const RESULT_COUNT = 12;
/** Services reorder only this many titles, so that being included admits nothing dissimilar. */
const CANDIDATE_COUNT = 18;
/** Added to the genre similarity, which runs from 0 to 1. */
const BONUS = { franchise: 0.75, director: 0.5, actor: 0.25 };
/** A title half as similar needs about 250 times the votes. */
const SIMILARITY_EXPONENT = 8;
const OTHER_TYPE_PENALTY = 0.01;
const HALF_LIFE_YEARS = 5;
const UNKNOWN_YEAR_GAP = 20;

/** Halves with each `HALF_LIFE_YEARS` and with each vote bucket between the two segments. */
function getSegmentSimilarity(a: Segment, b: Segment): number {
  const yearGap = a.year && b.year ? Math.abs(a.year - b.year) : UNKNOWN_YEAR_GAP;
  const distance = yearGap / HALF_LIFE_YEARS + Math.abs(a.voteBucket - b.voteBucket);
  return 0.5 ** distance * (a.type === b.type ? 1 : OTHER_TYPE_PENALTY);
}

/** The titles most similar to `imdbId`, with those included in the viewer's services first. */
export function findSimilar(
  catalogue: CatalogueView,
  imdbId: string,
  context: WatchContext,
): TitleCard[] {
  const subject = catalogue.byId.get(imdbId);
  if (!subject) return [];
  const { genreSets, segments, genreSetIndexes, segmentIndexes, voteScores } =
    getPickIndex(catalogue);
  const subjectSegment = getSegment(subject);
  const segmentWeights = segments.map((segment) => getSegmentSimilarity(subjectSegment, segment));
  const genreSimilarities = genreSets.map(({ genres }) => genreLikeness(subject.genres, genres));
  const maxSimilarityWeights = genreSimilarities.map(
    (similarity) => (similarity + BONUS.franchise) ** SIMILARITY_EXPONENT,
  );
  const franchiseKey = getFranchiseKey(subject.name);

  const getBonus = (title: CatalogueTitle): number => {
    if (hasFranchiseKey(title.name, franchiseKey)) return BONUS.franchise;
    if (sharePerson(subject.directors, title.directors)) return BONUS.director;
    return sharePerson(subject.cast, title.cast) ? BONUS.actor : 0;
  };

  const top = new TopK<CatalogueTitle>(CANDIDATE_COUNT);
  catalogue.titles.forEach((title, titleIndex) => {
    const genreSetIndex = genreSetIndexes[titleIndex] ?? 0;
    const segmentWeight = segmentWeights[segmentIndexes[titleIndex] ?? 0] ?? 0;
    const baseScore = (voteScores[titleIndex] ?? 0) * segmentWeight;
    const maxScore = baseScore * (maxSimilarityWeights[genreSetIndex] ?? 0);
    if (maxScore <= top.threshold || title === subject) return;
    const similarity = (genreSimilarities[genreSetIndex] ?? 0) + getBonus(title);
    top.add(title, baseScore * similarity ** SIMILARITY_EXPONENT);
  });

  const cards = top.items.map(catalogue.cardOf);
  return partition(cards, (card) => card.offers.some((offer) => isIncluded(offer, context)))
    .flat()
    .slice(0, RESULT_COUNT);
}
