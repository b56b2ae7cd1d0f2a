import type { Firestore } from 'firebase-admin/firestore';
import { PartCache } from '../snapshot/PartCache';
import { readPointer } from '../snapshot/pointer';
import { CatalogueView } from './CatalogueView';

export type LoadCatalogue = (country: string) => Promise<CatalogueView>;

export function catalogueLoader(db: Firestore): LoadCatalogue {
  const parts = new PartCache(db);
  return async (country) => {
    const pointer = await readPointer(db);
    const [titles = [], trends = [], offers = {}] = await Promise.all([
      parts.read('titles', pointer.titles),
      parts.read('trends', pointer.trends),
      parts.read(`offers/${country}`, pointer.offers?.[country]),
    ]);
    return new CatalogueView(titles, trends, country, offers);
  };
}
