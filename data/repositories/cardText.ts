import type { Offer } from '@/domain/entities/offer';
import type { TitleCard } from '@/domain/entities/title';
import { pack, unpack, type Packed } from '../datasources/packing';

/** What the device knows of one saved title. */
export interface KeptCard {
  imdbId: string;
  /** Null when the catalogue lacks the title. */
  card: TitleCard | null;
  /** The catalogue version that said so, or null for a card that a screen handed over. */
  version: string | null;
}

/** Versions and offers repeat from card to card, so each is written once and pointed at. */
interface CardShard {
  shared: unknown[];
  facts: Packed;
  rows: [version: number, offersOrUnknownId: number[] | string][];
}

export function cardsToText(kept: readonly KeptCard[]): string {
  const shared: unknown[] = [];
  const places = new Map<string, number>();
  function share(value: unknown): number {
    const key = JSON.stringify(value);
    const place = places.get(key) ?? shared.push(value) - 1;
    places.set(key, place);
    return place;
  }

  const cards = kept.map(({ card }) => card);
  const shard: CardShard = {
    shared,
    facts: pack(cards, ['offers']),
    rows: kept.map(({ imdbId, card, version }) => [
      share(version),
      card?.offers.map(share) ?? imdbId,
    ]),
  };
  return JSON.stringify(shard);
}

/** Text that is damaged holds no cards. */
export function cardsFromText(text: string): KeptCard[] {
  try {
    const { shared, facts, rows }: CardShard = JSON.parse(text);
    const cards = unpack<TitleCard>(facts);
    return rows.map(([versionPlace, detail], row) => {
      const version = shared[versionPlace] as KeptCard['version'];
      if (typeof detail === 'string') return { imdbId: detail, card: null, version };
      const card = cards[row] as TitleCard;
      card.offers = detail.map((place) => shared[place] as Offer);
      return { imdbId: card.imdbId, card, version };
    });
  } catch {
    return [];
  }
}
