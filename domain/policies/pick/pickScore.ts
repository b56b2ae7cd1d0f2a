import type { Genre } from '@/domain/entities/genre';
import type { TitleCard, TitleFacts } from '@/domain/entities/title';
import { verdictFor, type WatchContext } from '../whereToWatch';

export interface RatedTitle<Title = TitleFacts> {
  title: Title;
  stars: number;
}

const DRAWN_FROM = 10;

export function isLiked({ stars }: RatedTitle<unknown>): boolean {
  return stars >= 4;
}

/** The favourite genres, and those of every title given four or five stars. */
export function likedGenresOf(
  favourites: readonly Genre[],
  rated: readonly RatedTitle<Pick<TitleFacts, 'genres'>>[],
): Genre[] {
  const genres = new Set(favourites);
  for (const { title } of rated.filter(isLiked)) {
    for (const genre of title.genres) genres.add(genre);
  }
  return [...genres];
}

export function pickScore(
  card: TitleCard,
  likedGenres: readonly Genre[],
  context: WatchContext,
): number {
  const overlap = card.genres.filter((genre) => likedGenres.includes(genre)).length;
  const included = verdictFor(card, context).kind === 'included';
  return 2 * overlap + (card.rating ?? 0) / 10 + (included ? 1 : 0);
}

/** Equal scores keep the order in which they came. */
export function topTen(
  cards: readonly TitleCard[],
  likedGenres: readonly Genre[],
  context: WatchContext,
): TitleCard[] {
  return cards
    .map((card) => ({ card, score: pickScore(card, likedGenres, context) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, DRAWN_FROM)
    .map(({ card }) => card);
}

/** Gives each card the same chance. `roll` is a random number from 0 up to 1. */
export function draw(cards: readonly TitleCard[], roll: number): TitleCard | undefined {
  return cards[Math.floor(roll * cards.length)];
}
