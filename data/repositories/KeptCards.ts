import { partition, takeWhile } from 'es-toolkit/array';
import type { TitleCard } from '@/domain/entities/title';
import { SPARE_FOLDER, type AccountStorage, type NamedText } from '../datasources/AccountStorage';
import { Derived } from '../datasources/Derived';
import { ShardedMap } from '../datasources/ShardedMap';
import { cardsFromText, cardsToText, type KeptCard } from './cardText';

/** About two million characters in all, which leaves a browser room for the library and its queue. */
const MAX_SHARD_LENGTH = 34_000;

/** URLs are most of a card's size. The null version makes the next online start refetch the card. */
function omitUrls(kept: KeptCard): KeptCard {
  const { card } = kept;
  if (!card || !(card.posterUrl || card.offers.some((offer) => offer.url))) return kept;
  const offers = card.offers.map((offer) => ({ ...offer, url: undefined }));
  return { ...kept, card: { ...card, posterUrl: undefined, offers }, version: null };
}

/** To fit MAX_SHARD_LENGTH, omits the URLs of the last cards first, and then the last cards. */
function serializeShard(cards: KeptCard[]): string {
  const text = cardsToText(cards);
  if (text.length <= MAX_SHARD_LENGTH) return text;

  const compactCards = cards.map(omitUrls);
  let length = cardsToText(compactCards).length;
  const cardCount = Math.floor((cards.length * MAX_SHARD_LENGTH) / length);
  const fullCards = takeWhile(cards, ({ card }) => {
    length += JSON.stringify([card?.posterUrl, card?.offers]).length;
    return length <= MAX_SHARD_LENGTH;
  });
  return cardsToText([...fullCards, ...compactCards.slice(fullCards.length, cardCount)]);
}

/** The cards of saved titles: all in memory, and as many on the device as it has room for. */
export class KeptCards {
  private readonly kept = new ShardedMap<KeptCard>();
  private readonly known = new Map<string, TitleCard>();
  private readonly unknown = new Set<string>();
  readonly cards = new Derived(() => new Map(this.known));
  readonly unknownIds = new Derived(() => new Set(this.unknown));

  constructor(
    private readonly storage: AccountStorage,
    private readonly givesWayFirst: (imdbId: string) => boolean,
  ) {}

  get(imdbId: string): KeptCard | undefined {
    return this.kept.get(imdbId);
  }

  /** Takes from storage those of the titles that are not in memory. All others are let go. */
  async load(imdbIds: ReadonlySet<string>): Promise<void> {
    const texts = await this.storage.readFolder(SPARE_FOLDER);
    const found = this.kept.shards.flatMap(({ index, records }) => {
      const text = texts.get(SPARE_FOLDER + index);
      const wanted = (text ? cardsFromText(text) : []).filter(
        ({ imdbId }) => imdbIds.has(imdbId) && !records.has(imdbId),
      );
      for (const kept of wanted) records.set(kept.imdbId, kept);
      return wanted;
    });
    this.show(found);
  }

  take(fresh: readonly KeptCard[]): void {
    for (const kept of fresh) this.kept.set(kept.imdbId, kept);
    this.show(fresh);
  }

  /** Has the next save put back the shards that gave way. */
  async noticeEvictions(): Promise<void> {
    const stored = new Set(await this.storage.namesIn(SPARE_FOLDER));
    for (const shard of this.kept.shards) {
      shard.isUnsaved ||= shard.records.size > 0 && !stored.has(SPARE_FOLDER + shard.index);
    }
  }

  /** Full storage only means that the next start fetches the cards again. */
  save(): Promise<void> {
    return this.kept.save(async (changed) => {
      const texts = changed.map(({ index, records }): NamedText => {
        const byNeed = partition([...records.values()], (kept) => !this.givesWayFirst(kept.imdbId));
        return [SPARE_FOLDER + index, serializeShard(byNeed.flat())];
      });
      await this.storage.writeIfRoom(texts).catch(() => undefined);
    });
  }

  private show(fresh: readonly KeptCard[]): void {
    if (fresh.length === 0) return;
    const changesUnknown = fresh.some(({ imdbId, card }) => !card !== this.unknown.has(imdbId));
    for (const { imdbId, card } of fresh) {
      (card ? this.unknown : this.known).delete(imdbId);
      if (card) this.known.set(imdbId, card);
      else this.unknown.add(imdbId);
    }
    this.cards.invalidate();
    if (changesUnknown) this.unknownIds.invalidate();
  }
}
