import { countBy, memoize, sum } from 'es-toolkit';
import type { Genre } from '@/domain/entities/genre';
import { releaseYear } from '@/domain/entities/title';
import { isLiked, type RatedTitle } from '@/domain/policies/pick/pickScore';
import { derived } from '../catalogue/derived';
import type { CatalogueTitle } from '../snapshot/pointer';

const MIDDLE_STARS = 3;
/** A genre starts with this many middling ratings, so that one rating does not decide it. */
const ASSUMED_RATINGS = 3;
const OUTSIDE_LIKED_GENRES = 0.1;

interface Taste {
  favouriteGenres: readonly Genre[];
  likedGenres: readonly Genre[];
  rated: readonly RatedTitle[];
}

/** How many stars above or below the middle the viewer gives each genre. */
function opinionsOf(rated: readonly RatedTitle[]): (genre: Genre) => number {
  const tallyOf = memoize((_genre: Genre) => ({ surplus: 0, count: ASSUMED_RATINGS }));
  for (const { title, stars } of rated) {
    for (const genre of title.genres) {
      const tally = tallyOf(genre);
      tally.surplus += stars - MIDDLE_STARS;
      tally.count += 1;
    }
  }
  return (genre) => tallyOf(genre).surplus / tallyOf(genre).count;
}

/** Grows with the share of a title's genres that are favourites, and doubles with each star. */
export function genreLeaning(taste: Taste): (genres: readonly Genre[]) => number {
  const opinionOf = opinionsOf(taste.rated);
  return memoize((genres: readonly Genre[]) => {
    const favourites = genres.filter((genre) => taste.favouriteGenres.includes(genre)).length;
    const liked = genres.some((genre) => taste.likedGenres.includes(genre));
    const count = Math.max(1, genres.length);
    const opinion = sum(genres.map(opinionOf)) / count;
    return ((1 + favourites) / (1 + count)) * 2 ** opinion * (liked ? 1 : OUTSIDE_LIKED_GENRES);
  });
}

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
  const bandOf = memoize((year: number | undefined) =>
    year === undefined ? -1 : Math.floor(Math.log2(1 + Math.max(0, thisYear - year))),
  );
  const liked = rated.filter(isLiked);
  const likedByBand = countBy(liked, ({ title }) => bandOf(releaseYear(title)));
  const crowd = votesByYear(titles);
  const allVotes = sum(crowd.map(([, votes]) => votes));

  const leaningTo = memoize((band: number) => {
    const votes = sum(crowd.map(([year, cast]) => (bandOf(year) === band ? cast : 0)));
    return ((likedByBand[band] ?? 0) + 1) / ((liked.length * votes) / allVotes + 1);
  });
  return memoize((year: number | undefined) => leaningTo(bandOf(year)));
}
