import { maxBy } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import type { Genre } from '@/domain/entities/genre';
import { releaseYear, type TitleCard } from '@/domain/entities/title';
import { genreLikeness, sharePerson } from './likeness';
import { isLiked, type RatedTitle } from './pickScore';

export interface Grounds {
  favouriteGenres: readonly Genre[];
  likedGenres: readonly Genre[];
  rated: readonly RatedTitle[];
  /** The name of the viewer's service that includes the title. */
  includedWith?: string;
}

/** Those that do not follow "you love" as they are. */
const SPOKEN_GENRES: Partial<Record<Genre, string>> = {
  Biography: 'life stories',
  Documentary: 'documentaries',
  Family: 'family viewing',
  'Film-Noir': 'film noir',
  'Game Show': 'game shows',
  Musical: 'musicals',
  Mystery: 'mysteries',
  Reality: 'reality TV',
  Short: 'shorts',
  'Talk Show': 'talk shows',
  Thriller: 'thrillers',
  War: 'war stories',
  Western: 'westerns',
  Crime: 'crime stories',
};

const HALF_LIFE_YEARS = 50;

function spokenGenres(card: TitleCard, among: readonly Genre[]): string {
  return card.genres
    .filter((genre) => among.includes(genre))
    .slice(0, 2)
    .map((genre) => SPOKEN_GENRES[genre] ?? genre.toLowerCase())
    .join(' and ');
}

/** Of the titles whose stars earned this one points, the one that is most like it. */
function findClosestLiked(card: TitleCard, rated: readonly RatedTitle[]): RatedTitle | undefined {
  const counted = rated
    .filter(isLiked)
    .filter(({ title }) => title.genres.some((genre) => card.genres.includes(genre)));
  return maxBy(counted, ({ title, stars }) => {
    const sharedTraitCount =
      Number(title.type === card.type) + Number(sharePerson(title.directors, card.directors));
    const yearGap = Math.abs((releaseYear(title) ?? 0) - (releaseYear(card) ?? 0));
    const closeness = 2 ** (sharedTraitCount - yearGap / HALF_LIFE_YEARS);
    return genreLikeness(title.genres, card.genres) * stars * closeness;
  });
}

/** The two weightiest reasons among the terms of the score that this title really earned. */
export function whyLine(card: TitleCard, grounds: Grounds): string {
  const liked = findClosestLiked(card, grounds.rated);
  const loved = spokenGenres(card, grounds.favouriteGenres);
  const ratedHighly = spokenGenres(card, grounds.likedGenres);
  const reasons = [
    liked && `you gave ${liked.title.name} ${liked.stars === 5 ? 'five' : 'four'} stars`,
    loved ? `you love ${loved}` : ratedHighly && `you’ve enjoyed ${ratedHighly}`,
    grounds.includedWith && `it’s on your ${grounds.includedWith}`,
    card.rating && `it’s rated ${card.rating.toFixed(1)} out of 10`,
  ].filter(Boolean);
  return `${upperFirst(reasons.slice(0, 2).join(', and ') || 'it fits your filters')}.`;
}
