import { zipObject } from 'es-toolkit';
import { Refusal } from '@/domain/calls/Refusal';
import type { Offer, OffersByCountry } from '@/domain/entities/offer';
import { IMPORT_LIMITS } from '@/domain/files/importLimits';

/** Parallel arrays, which take far less memory than one object per title keyed by country. */
interface TitleOffers {
  countries: string[];
  offerLists: Offer[][];
  byteCount: number;
}

/** Regroups offers from one collection per country into one document per title. */
export class AvailabilityDocuments {
  private readonly byImdbId = new Map<string, TitleOffers>();

  constructor(imdbIds: string[]) {
    for (const imdbId of imdbIds) {
      this.byImdbId.set(imdbId, { countries: [], offerLists: [], byteCount: 0 });
    }
  }

  /** Ignores titles outside `imdbIds`. Refuses offers that would not fit in their document. */
  addCountry(country: string, offersByTitle: Iterable<[string, Offer[]]>): void {
    const { offerBytesPerTitle } = IMPORT_LIMITS;
    for (const [imdbId, offers] of offersByTitle) {
      const title = this.byImdbId.get(imdbId);
      if (!title) continue;
      title.countries.push(country);
      title.offerLists.push(offers);
      title.byteCount += Buffer.byteLength(JSON.stringify(offers));
      if (title.byteCount <= offerBytesPerTitle) continue;
      throw new Refusal(
        'too-large',
        `The offers of ${imdbId} would pass ${offerBytesPerTitle / 1000} kB, the limit for one title. Shorten or drop their links.`,
      );
    }
  }

  /** Undefined when the title has no offer in any country. */
  getOffers(imdbId: string): OffersByCountry | undefined {
    const title = this.byImdbId.get(imdbId);
    return title?.countries.length ? zipObject(title.countries, title.offerLists) : undefined;
  }
}
