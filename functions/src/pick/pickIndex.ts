import { sumBy } from 'es-toolkit';
import type { TrendScore } from '@/domain/entities/chart';
import { GENRES, type Genre } from '@/domain/entities/genre';
import { releaseYear, type TitleFacts, type TitleType } from '@/domain/entities/title';
import type { CatalogueView } from '../catalogue/CatalogueView';
import { derived } from '../catalogue/derived';
import type { CatalogueTitle } from '../snapshot/pointer';

/** The features of a title, other than its genres, that a viewer's ratings are compared on. */
export interface Segment {
  type: TitleType;
  year: number | undefined;
  /** Each bucket has four times the votes of the previous one. */
  voteBucket: number;
}

/** The titles that share a value. `index` is the group's position in its `PickIndex` array. */
interface Group {
  index: number;
  votes: number;
}
type GenreSet = Group & { genres: Genre[] };
type SegmentGroup = Group & Segment;

/** What ranking needs to know of a title that the viewer has rated. */
export interface TitleFeatures {
  genres: Genre[];
  segmentIndex: number;
}

/**
 * The viewer-independent inputs of ranking. The typed arrays are parallel to the catalogue's
 * `titles`, so that a scan reads few title objects, and each group is scored once for each call.
 */
export interface PickIndex {
  titleIndexById: Map<string, number>;
  genreSets: GenreSet[];
  segments: SegmentGroup[];
  genreSetIndexes: Uint32Array;
  segmentIndexes: Uint32Array;
  /** `adds7d`, weighted by rating. */
  trendScores: Float64Array;
  /** `votes` converted to the scale of `adds7d`, weighted by rating. */
  voteScores: Float64Array;
}

/**
 * The number of weekly adds that the most-voted title is worth. The share holds the balance at any
 * audience size, and the minimum stops a few adds from counting as a trend.
 */
const TOP_TITLE_ADDS = { shareOfMaxAdds: 0.05, minimum: 20 };
const WEIGHT_PER_RATING_POINT = 1.5;
const DEFAULT_RATING = 5;

/** Never zero, so that a title without votes can still be ranked. */
function getSmoothedVotes(title: TitleFacts | undefined): number {
  return (title?.votes ?? 0) + 1;
}

export function getSegment(title: TitleFacts): Segment {
  const voteBucket = Math.floor(Math.log2(getSmoothedVotes(title)) / 2);
  return { type: title.type, year: releaseYear(title), voteBucket };
}

export function sumVotes(groups: readonly Group[]): number {
  return sumBy(groups, (group) => group.votes);
}

function getGenreMask({ genres }: TitleFacts): number {
  return sumBy(genres, (genre) => 1 << GENRES.indexOf(genre));
}

function addToGroup<Key, Value>(
  groups: Map<Key, Group & Value>,
  key: Key,
  value: Value,
  title: CatalogueTitle,
): Group {
  const group = groups.get(key) ?? { index: groups.size, votes: 0, ...value };
  group.votes += getSmoothedVotes(title);
  groups.set(key, group);
  return group;
}

function buildIndex(titles: readonly CatalogueTitle[], trends: readonly TrendScore[]): PickIndex {
  const addsById = new Map(trends.map((trend) => [trend.imdbId, trend.adds7d]));
  const maxAdds = trends.reduce((max, trend) => Math.max(max, trend.adds7d), 0);
  const topTitleAdds = Math.max(TOP_TITLE_ADDS.minimum, TOP_TITLE_ADDS.shareOfMaxAdds * maxAdds);
  const addsPerVote = topTitleAdds / getSmoothedVotes(titles[0]);

  const genreSets = new Map<number, GenreSet>();
  const segments = new Map<string, SegmentGroup>();
  const titleIndexById = new Map<string, number>();
  const genreSetIndexes = new Uint32Array(titles.length);
  const segmentIndexes = new Uint32Array(titles.length);
  const trendScores = new Float64Array(titles.length);
  const voteScores = new Float64Array(titles.length);
  titles.forEach((title, titleIndex) => {
    const { imdbId, genres, rating = DEFAULT_RATING } = title;
    const ratingWeight = WEIGHT_PER_RATING_POINT ** rating;
    const segment = getSegment(title);
    const segmentKey = `${segment.type}/${segment.year}/${segment.voteBucket}`;
    titleIndexById.set(imdbId, titleIndex);
    genreSetIndexes[titleIndex] = addToGroup(
      genreSets,
      getGenreMask(title),
      { genres },
      title,
    ).index;
    segmentIndexes[titleIndex] = addToGroup(segments, segmentKey, segment, title).index;
    trendScores[titleIndex] = ratingWeight * (addsById.get(imdbId) ?? 0);
    voteScores[titleIndex] = ratingWeight * getSmoothedVotes(title) * addsPerVote;
  });
  return {
    titleIndexById,
    genreSets: [...genreSets.values()],
    segments: [...segments.values()],
    genreSetIndexes,
    segmentIndexes,
    trendScores,
    voteScores,
  };
}

const getIndexByTrends = derived((titles: readonly CatalogueTitle[]) =>
  derived((trends: readonly TrendScore[]) => buildIndex(titles, trends)),
);
/** A stable cache key: the loader creates a new empty array on each call. */
const NO_TRENDS: TrendScore[] = [];

/** Built once for each snapshot. */
export function getPickIndex({ titles, trends }: CatalogueView): PickIndex {
  return getIndexByTrends(titles)(trends.length > 0 ? trends : NO_TRENDS);
}
