import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { ImportKind } from '@/domain/calls/importCalls';
import type { Chart, TrendScore } from '@/domain/entities/chart';
import type { Offer, OffersByCountry } from '@/domain/entities/offer';
import type { Coverage, StreamingService } from '@/domain/entities/service';
import type { Title, TitleType } from '@/domain/entities/title';
import type { Part } from './parts';

/** A title as the snapshot holds it. The digest stands for the plot, so an import sees it change. */
export type CatalogueTitle = Omit<Title, 'plot' | 'fetchedAt'> & { digest: string };

/** One country's offers, by IMDb id. */
export type CountryOffers = Record<string, Offer[]>;

/** The first page of each chart, for every country. */
export interface ChartFronts {
  pages: Partial<
    Record<`${Chart}-${TitleType}`, { imdbIds: string[]; total: number; charted: number }>
  >;
  titles: Record<string, { title: CatalogueTitle; offers: OffersByCountry }>;
}

/** Names the parts of the current snapshot. It is written last, so readers see all or nothing. */
export interface Pointer {
  format?: 1;
  services?: Part<StreamingService[]>;
  coverage?: Part<Coverage>;
  /** Best known first. */
  titles?: Part<CatalogueTitle[]>;
  offers?: Record<string, Part<CountryOffers>>;
  trends?: Part<TrendScore[]>;
  fronts?: Part<ChartFronts>;
  /** The documents that an import has begun to write and has not yet published. */
  unfinished?: Partial<Record<ImportKind, Part<string[]>>>;
}

export function pointerRef(db: Firestore): DocumentReference {
  return db.doc('snapshot/current');
}

export async function readPointer(db: Firestore): Promise<Pointer> {
  return (await pointerRef(db).get()).data() ?? {};
}

export function partsOf(pointer: Pointer): Part<unknown>[] {
  const { services, coverage, titles, trends, fronts, offers = {}, unfinished = {} } = pointer;
  const keyed = [...Object.values(offers), ...Object.values(unfinished)];
  return [services, coverage, titles, trends, fronts, ...keyed].filter(
    (part) => part !== undefined,
  );
}
