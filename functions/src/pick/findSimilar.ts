import { partition } from 'es-toolkit';
import { releaseYear, type TitleCard } from '@/domain/entities/title';
import { genreLikeness, sharePerson } from '@/domain/policies/pick/likeness';
import { isIncluded, type WatchContext } from '@/domain/policies/whereToWatch';
import type { CatalogueView } from '../catalogue/CatalogueView';
import type { CatalogueTitle } from '../snapshot/pointer';
import { Leaders } from './Leaders';
import { standingsOf } from './standings';

const SHOWN = 12;
/** Services reorder only the closest titles, so nothing unlike gets in by being included. */
const CONSIDERED = 18;
/** What a shared director or actor adds to a likeness of genres that runs from 0 to 1. */
const SHARED = { director: 0.5, actor: 0.25 };
/** A title half as alike must be a thousand times as renowned. */
const STRICTNESS = 10;
const OTHER_TYPE = 0.01;
const YEARS_TO_HALVE = 10;

export function findSimilar(
  catalogue: CatalogueView,
  imdbId: string,
  context: WatchContext,
): TitleCard[] {
  const subject = catalogue.byId.get(imdbId);
  if (!subject) return [];
  const subjectYear = releaseYear(subject);
  const { standings, mixes } = standingsOf(catalogue);
  const byMix = mixes.map((genres) => genreLikeness(subject.genres, genres));
  const atMost = byMix.map((alike) => (alike + SHARED.director + SHARED.actor) ** STRICTNESS);

  const leaders = new Leaders<CatalogueTitle>(CONSIDERED);
  for (const { title, mix, year, renown } of standings) {
    if (renown * (atMost[mix] ?? 0) <= leaders.bar || title === subject) continue;
    const likeness =
      (byMix[mix] ?? 0) +
      (sharePerson(subject.directors, title.directors) ? SHARED.director : 0) +
      (sharePerson(subject.cast, title.cast) ? SHARED.actor : 0);
    const yearsApart = year && subjectYear ? Math.abs(year - subjectYear) : YEARS_TO_HALVE;
    const nearness =
      0.5 ** (yearsApart / YEARS_TO_HALVE) * (title.type === subject.type ? 1 : OTHER_TYPE);
    leaders.offer(title, renown * likeness ** STRICTNESS * nearness);
  }

  const cards = leaders.items.map(catalogue.cardOf);
  return partition(cards, (card) => card.offers.some((offer) => isIncluded(offer, context)))
    .flat()
    .slice(0, SHOWN);
}
