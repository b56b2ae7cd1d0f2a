import { countBy, range, sumBy } from 'es-toolkit';
import { GENRES, type Genre } from '@/domain/entities/genre';
import { releaseYear } from '@/domain/entities/title';
import { isLiked, type RatedTitle } from '@/domain/policies/pick/pickScore';
import { derived } from '../catalogue/derived';
import type { CatalogueTitle } from '../snapshot/pointer';

const MIDDLE_STARS = 3;
/** A genre starts with this many middling ratings, so that one rating does not decide it. */
const ASSUMED_RATINGS = 3;
const OUTSIDE_LIKED_GENRES = 0.25;

interface Taste {
  favouriteGenres: readonly Genre[];
  likedGenres: readonly Genre[];
  rated: readonly RatedTitle[];
}

/** How many stars above or below the middle the viewer gives each genre. */
function opinionsOf(rated: readonly RatedTitle[]): Map<Genre, number> {
  const tallies = new Map(GENRES.map((genre) => [genre, { surplus: 0, count: ASSUMED_RATINGS }]));
  for (const { title, stars } of rated) {
    for (const genre of title.genres) {
      const tally = tallies.get(genre);
      if (!tally) continue;
      tally.surplus += stars - MIDDLE_STARS;
      tally.count += 1;
    }
  }
  return new Map([...tallies].map(([genre, { surplus, count }]) => [genre, surplus / count]));
}

/** Grows with the share of a title's genres that are favourites, and doubles with each star. */
export function genreLeaning(taste: Taste): (genres: readonly Genre[]) => number {
  const opinions = opinionsOf(taste.rated);
  return (genres) => {
    const favourites = genres.filter((genre) => taste.favouriteGenres.includes(genre)).length;
    const liked = genres.some((genre) => taste.likedGenres.includes(genre));
    const count = Math.max(1, genres.length);
    const opinion = sumBy(genres, (genre) => opinions.get(genre) ?? 0) / count;
    return ((1 + favourites) / (1 + count)) * 2 ** opinion * (liked ? 1 : OUTSIDE_LIKED_GENRES);
  };
}

const binaryDigits = (whole: number): number => 32 - Math.clz32(whole);

const votesByYear = derived((titles: readonly CatalogueTitle[]) => {
  const votes = new Map<number | undefined, number>();
  for (const title of titles) {
    const year = releaseYear(title);
    votes.set(year, (votes.get(year) ?? 0) + (title.votes ?? 0) + 1);
  }
  return [...votes];
});

/**
 * How much more than the crowd the viewer likes titles of an age. Each band of ages is twice as
 * long as the last: this year, the two before, the four before those.
 */
export function ageLeaning(
  rated: readonly RatedTitle[],
  titles: readonly CatalogueTitle[],
  thisYear: number,
): (year: number | undefined) => number {
  const bandOf = (year: number | undefined): number =>
    year === undefined ? 0 : binaryDigits(1 + Math.max(0, thisYear - year));
  const liked = rated.filter(isLiked);
  const likedByBand = countBy(liked, ({ title }) => bandOf(releaseYear(title)));
  const crowd = votesByYear(titles);
  const allVotes = sumBy(crowd, ([, votes]) => votes);

  const byBand = range(bandOf(0) + 1).map((band) => {
    const votes = sumBy(crowd, ([year, cast]) => (bandOf(year) === band ? cast : 0));
    return ((likedByBand[band] ?? 0) + 1) / ((liked.length * votes) / allVotes + 1);
  });
  return (year) => byBand[bandOf(year)] ?? 1;
}
