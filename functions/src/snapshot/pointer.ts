import { compact } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { ImportKind } from '@/domain/calls/importCalls';
import type { Chart, TrendScore } from '@/domain/entities/chart';
import type { Offer } from '@/domain/entities/offer';
import type { Coverage, StreamingService } from '@/domain/entities/service';
import type { Title, TitleType } from '@/domain/entities/title';
import type { Part } from './parts';

/** A title as the snapshot holds it. The digest stands for the plot, so an import sees it change. */
export type CatalogueTitle = Omit<Title, 'plot' | 'fetchedAt'> & { digest: string };

/** One country's offers, by IMDb id. */
export type CountryOffers = Record<string, Offer[]>;

/** The first page of each chart. `charted` counts the titles that its ranking or seed list holds. */
export type ChartPages = Partial<
  Record<`${Chart}-${TitleType}`, { titles: CatalogueTitle[]; total: number; charted: number }>
>;

/** Names the parts of the current snapshot. It is written last, so readers see all or nothing. */
export interface Pointer {
  format?: 1;
  services?: Part<StreamingService[]>;
  coverage?: Part<Coverage>;
  /** Best known first. */
  titles?: Part<CatalogueTitle[]>;
  offers?: Record<string, Part<CountryOffers>>;
  trends?: Part<TrendScore[]>;
  chartPages?: Part<ChartPages>;
  /** The offers of the titles in `chartPages`, by country. */
  chartOffers?: Record<string, Part<CountryOffers>>;
  /** The documents that an import has begun to write and has not yet published. */
  unfinished?: Partial<Record<ImportKind, Part<string[]>>>;
}

export function pointerRef(db: Firestore): DocumentReference {
  return db.doc('snapshot/current');
}

export async function readPointer(db: Firestore): Promise<Pointer> {
  return (await pointerRef(db).get()).data() ?? {};
}

export function listParts(pointer: Pointer): Part<unknown>[] {
  const { services, coverage, titles, trends, chartPages } = pointer;
  const keyedParts = [pointer.offers, pointer.chartOffers, pointer.unfinished].flatMap(
    (parts = {}) => Object.values<Part<unknown>>(parts),
  );
  return compact([services, coverage, titles, trends, chartPages, ...keyedParts]);
}
