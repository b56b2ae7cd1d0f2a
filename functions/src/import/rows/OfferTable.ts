import type { Offer, OfferKind } from '@/domain/entities/offer';
import type { Placed } from './cells';

/** One service's rows in one country: line numbers by offer kind and IMDb id. */
type PairIndex = Map<OfferKind, Map<string, number>>;

export const hasSameTerms = (a: Offer, b: Offer): boolean =>
  a.url === b.url && a.price === b.price && a.currency === b.currency && a.leavesOn === b.leavesOn;

export const isSameOffer = (a: Offer, b: Offer): boolean =>
  a.serviceId === b.serviceId && a.kind === b.kind;

function getOrInsert<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  create: () => NoInfer<Value>,
): Value {
  const existing = map.get(key);
  if (existing !== undefined) return existing;
  const created = create();
  map.set(key, created);
  return created;
}

/** The offers of one availability file. It can hold millions, so a row allocates as little as possible. */
export class OfferTable {
  private readonly pairsByCountry = new Map<string, Map<string, PairIndex>>();
  private readonly offersByLine: Offer[] = [];
  /** Consecutive rows of a service and kind share one object while their terms are equal. */
  private readonly latestOffers = new WeakMap<Map<string, number>, Offer>();

  /** Adds the row, unless an earlier one has the same title, service, country and kind: returns that. */
  add(imdbId: string, country: string, { value, line }: Placed<Offer>): Placed<Offer> | undefined {
    const pairs = getOrInsert(this.pairsByCountry, country, () => new Map());
    const pair = getOrInsert(pairs, value.serviceId, () => new Map());
    const lines = getOrInsert(pair, value.kind, () => new Map());
    const earlierLine = lines.get(imdbId);
    if (earlierLine) return { value: this.getOffer(earlierLine), line: earlierLine };

    const latest = this.latestOffers.get(lines);
    const offer = latest && hasSameTerms(latest, value) ? latest : value;
    this.latestOffers.set(lines, offer);
    this.offersByLine[line] = offer;
    lines.set(imdbId, line);
    return undefined;
  }

  listCountries(): string[] {
    return [...this.pairsByCountry.keys()];
  }

  listServiceIds(country: string): string[] {
    return [...(this.pairsByCountry.get(country)?.keys() ?? [])];
  }

  /** The IMDb id of each row of `serviceId` in `country`, in file order. */
  listImdbIds(country: string, serviceId: string): string[] {
    const linesByKind = this.pairsByCountry.get(country)?.get(serviceId)?.values() ?? [];
    return [...linesByKind]
      .flatMap((lines) => [...lines])
      .sort(([, lineA], [, lineB]) => lineA - lineB)
      .map(([imdbId]) => imdbId);
  }

  groupByTitle(country: string): Map<string, Offer[]> {
    const offersByTitle = new Map<string, Offer[]>();
    const pairs = [...(this.pairsByCountry.get(country)?.values() ?? [])];
    for (const lines of pairs.flatMap((pair) => [...pair.values()])) {
      for (const [imdbId, line] of lines) {
        getOrInsert(offersByTitle, imdbId, () => []).push(this.getOffer(line));
      }
    }
    return offersByTitle;
  }

  /** Frees the index of a country that has been merged. */
  deleteCountry(country: string): void {
    this.pairsByCountry.delete(country);
  }

  private getOffer(line: number): Offer {
    return this.offersByLine[line] as Offer;
  }
}
