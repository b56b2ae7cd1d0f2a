import { meanBy, uniq } from 'es-toolkit';
import { GENRES, type Genre } from '@/domain/entities/genre';
import type { RatedTitle } from '@/domain/policies/pick/pickScore';
import { derived } from '../catalogue/derived';
import { sumVotes, type TitleFeatures, type PickIndex } from './pickIndex';

const NEUTRAL_STARS = 3;
/** Each genre starts with this many neutral ratings, so that one rating does not decide it. */
const PRIOR_RATING_COUNT = 3;
const NO_LIKED_GENRE_PENALTY = 0.25;

export interface Taste {
  favouriteGenres: readonly Genre[];
  likedGenres: readonly Genre[];
  rated: readonly RatedTitle<TitleFeatures>[];
}

/** The viewer's mean rating of each genre, in stars above or below neutral. */
function getStarOffsets(rated: Taste['rated']): Map<Genre, number> {
  const totals = new Map(GENRES.map((genre) => [genre, { sum: 0, count: PRIOR_RATING_COUNT }]));
  for (const { title, stars } of rated) {
    for (const genre of title.genres) {
      const total = totals.get(genre);
      if (!total) continue;
      total.sum += stars - NEUTRAL_STARS;
      total.count += 1;
    }
  }
  return new Map([...totals].map(([genre, { sum, count }]) => [genre, sum / count]));
}

const getGenreRarities = derived((genreSets: PickIndex['genreSets']) => {
  const totalVotes = sumVotes(genreSets);
  return new Map(
    uniq(genreSets.flatMap(({ genres }) => genres)).map((genre) => {
      const genreVotes = sumVotes(genreSets.filter(({ genres }) => genres.includes(genre)));
      return [genre, Math.log(1 + totalVotes / genreVotes)];
    }),
  );
});

/** Inverse-frequency weights with a mean of 1: Horror as a favourite says more than Drama does. */
function getFavouriteWeights(
  favouriteGenres: readonly Genre[],
  genreSets: PickIndex['genreSets'],
): Map<Genre, number> {
  const rarities = getGenreRarities(genreSets);
  const getRarity = (genre: Genre): number => rarities.get(genre) ?? 1;
  const meanRarity = meanBy(favouriteGenres, getRarity);
  return new Map(favouriteGenres.map((genre) => [genre, getRarity(genre) / meanRarity]));
}

/**
 * A multiplier for each of `genreSets`. It grows with the share of the set that is in
 * `favouriteGenres`, and doubles with each star that the viewer gives those genres.
 */
export function getGenreAffinities({ genreSets }: PickIndex, taste: Taste): number[] {
  const starOffsets = getStarOffsets(taste.rated);
  const favouriteWeights = getFavouriteWeights(taste.favouriteGenres, genreSets);
  const likedGenres = new Set(taste.likedGenres);
  return genreSets.map(({ genres }) => {
    let favouriteWeight = 0;
    let offsetSum = 0;
    for (const genre of genres) {
      favouriteWeight += favouriteWeights.get(genre) ?? 0;
      offsetSum += starOffsets.get(genre) ?? 0;
    }
    const genreCount = Math.max(1, genres.length);
    // Laplace smoothing: three favourites out of three are better evidence than one out of one.
    const favouriteShare = (favouriteWeight + 1) / (genreCount + 2);
    const hasLikedGenre = genres.some((genre) => likedGenres.has(genre));
    const penalty = hasLikedGenre ? 1 : NO_LIKED_GENRE_PENALTY;
    return favouriteShare * 2 ** (offsetSum / genreCount) * penalty;
  });
}
