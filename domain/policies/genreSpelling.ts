import { GENRES, type Genre } from '@/domain/entities/genre';

const lettersOf = (spelling: string): string => spelling.toLowerCase().replace(/[^a-z]/g, '');

const GENRES_BY_SPELLING = new Map<string, Genre[]>([
  ...GENRES.map((genre): [string, Genre[]] => [lettersOf(genre), [genre]]),
  ['actionadventure', ['Action', 'Adventure']],
  ['animated', ['Animation']],
  ['anime', ['Animation']],
  ['biopic', ['Biography']],
  ['children', ['Family']],
  ['documentation', ['Documentary']],
  ['historical', ['History']],
  ['kids', ['Family']],
  ['noir', ['Film-Noir']],
  ['realitytv', ['Reality']],
  ['romantic', ['Romance']],
  ['sciencefiction', ['Sci-Fi']],
  ['scififantasy', ['Sci-Fi', 'Fantasy']],
  ['soap', ['Drama']],
  ['sports', ['Sport']],
  ['talk', ['Talk Show']],
  ['warpolitics', ['War']],
]);

/** The genres that a source's spelling means, or none when it is outside the vocabulary. */
export function genresSpelled(spelling: string): Genre[] {
  return GENRES_BY_SPELLING.get(lettersOf(spelling)) ?? [];
}
