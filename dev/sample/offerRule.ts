import { round } from 'es-toolkit';
import {
  PINNED_LICENCES,
  SAMPLE_ORIGINALS,
  type SampleMarket,
  type SampleTitle,
} from './sampleTables';
import { drawOne, seededDraw, type Draw } from './seededDraw';

export interface SampleOffer {
  serviceId: string;
  kind: 'subscription' | 'free' | 'rent' | 'buy';
  price?: number;
  currency?: string;
  daysLeft?: number;
  hasJustArrived?: boolean;
}

const CHANCE = {
  unreleased: 0.08,
  licensed: 0.82,
  secondLicence: 0.25,
  leaving: 0.06,
  justArrived: 0.2,
  free: 0.14,
  inStore: 0.7,
  forSale: 0.8,
};
const DAYS_LEFT = { min: 2, max: 45 };
const NICHE_BELOW_VOTES = 150_000;
const CLASSIC_BEFORE_YEAR = 1970;
const FREE_BEFORE_YEAR = 2016;
const NEW_RELEASE_FROM_YEAR = 2024;

// A service named twice is drawn twice as often.
const MAINSTREAM_SERVICES = [
  'netflix',
  'netflix',
  'prime-video',
  'prime-video',
  'hbo-max',
  'hulu',
  'paramount-plus',
  'peacock',
];
const ARTHOUSE_SERVICES = ['mubi', 'mubi', 'criterion', 'criterion', 'hbo-max', 'prime-video'];
const ANIME_SERVICES = ['crunchyroll', 'crunchyroll', 'crunchyroll', 'netflix'];
const FREE_SERVICES = ['tubi', 'tubi', 'youtube'];
const STORES = ['prime-video', 'apple-tv', 'youtube'];
const SERVICES_THAT_NEVER_SELL_ORIGINALS = ['netflix', 'prime-video', 'apple-tv'];

const JAPANESE_SCRIPT = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u;
const homeServices = new Map(SAMPLE_ORIGINALS.map((row) => [row.imdbId, row.serviceId]));

/** Plausible offers for one title in one market, the same on every call. */
export function drawOffers(title: SampleTitle, market: SampleMarket): SampleOffer[] {
  const draw = seededDraw(`${title.imdbId}/${market.country}`);

  const home = homeServices.get(title.imdbId);
  if (home && market.services.includes(home)) {
    const isSold = !SERVICES_THAT_NEVER_SELL_ORIGINALS.includes(home);
    return [
      { serviceId: home, kind: 'subscription' },
      ...(isSold ? storeOffers(title, market, draw) : []),
    ];
  }

  const pinned = PINNED_LICENCES.find(
    (row) => row.imdbId === title.imdbId && row.country === market.country,
  );
  if (pinned) {
    return [
      { serviceId: pinned.serviceId, kind: 'subscription' },
      ...storeOffers(title, market, draw),
    ];
  }

  // Where its own service does not operate, an original is only sold.
  if (home) return storeOffers(title, market, draw);
  if (title.votes < NICHE_BELOW_VOTES && draw('unreleased') < CHANCE.unreleased) return [];
  return [
    ...licensedOffers(title, market, draw),
    ...freeOffers(title, market, draw),
    ...storeOffers(title, market, draw),
  ];
}

function likelyLicensees(title: SampleTitle): string[] {
  if (title.type === 'series') {
    const isAnime = title.genres.includes('Animation') && JAPANESE_SCRIPT.test(title.originalName);
    return isAnime ? ANIME_SERVICES : MAINSTREAM_SERVICES;
  }
  const isArthouse = title.year < CLASSIC_BEFORE_YEAR || title.votes < NICHE_BELOW_VOTES;
  return isArthouse ? ARTHOUSE_SERVICES : MAINSTREAM_SERVICES;
}

function licensedOffers(title: SampleTitle, market: SampleMarket, draw: Draw): SampleOffer[] {
  if (title.type === 'movie' && draw('licensed') >= CHANCE.licensed) return [];
  const candidates = operatingIn(market, likelyLicensees(title));
  const licensees = new Set([drawOne(candidates, draw('licensee'))]);
  if (draw('second licence') < CHANCE.secondLicence) {
    licensees.add(drawOne(candidates, draw('second licensee')));
  }
  // Drawn for the title and not the market, so that the arrivals rewrite few documents.
  const isNew = seededDraw(title.imdbId)('just arrived') < CHANCE.justArrived;
  return [...licensees]
    .filter((serviceId) => serviceId !== undefined)
    .map((serviceId) => {
      const daysLeft = daysLeftOn(serviceId, draw);
      return { serviceId, kind: 'subscription', daysLeft, hasJustArrived: isNew && !daysLeft };
    });
}

function daysLeftOn(serviceId: string, draw: Draw): number | undefined {
  if (draw(`leaving ${serviceId}`) >= CHANCE.leaving) return undefined;
  const span = DAYS_LEFT.max - DAYS_LEFT.min + 1;
  return DAYS_LEFT.min + Math.floor(draw(`days left on ${serviceId}`) * span);
}

function freeOffers(title: SampleTitle, market: SampleMarket, draw: Draw): SampleOffer[] {
  if (title.year >= FREE_BEFORE_YEAR || draw('free') >= CHANCE.free) return [];
  const serviceId = drawOne(operatingIn(market, FREE_SERVICES), draw('free service'));
  return serviceId ? [{ serviceId, kind: 'free' }] : [];
}

function storeOffers(title: SampleTitle, market: SampleMarket, draw: Draw): SampleOffer[] {
  const kinds: ('rent' | 'buy')[] = [];
  // Stores sell series but do not rent them.
  if (title.type === 'movie') kinds.push('rent');
  if (draw('for sale') < CHANCE.forSale) kinds.push('buy');
  return operatingIn(market, STORES)
    .filter((serviceId) => draw(`in store ${serviceId}`) < CHANCE.inStore)
    .flatMap((serviceId) =>
      kinds.map((kind) => ({
        serviceId,
        kind,
        price: priceOf(title, kind === 'rent' ? market.rentPrice : market.buyPrice),
        currency: market.currency,
      })),
    );
}

/** A new release costs about half as much again, in a round step that keeps the price's ending. */
function priceOf(title: SampleTitle, usualPrice: number): number {
  if (title.year < NEW_RELEASE_FROM_YEAR) return usualPrice;
  return round(usualPrice + Number((usualPrice / 2).toPrecision(1)), 2);
}

function operatingIn(market: SampleMarket, serviceIds: string[]): string[] {
  return serviceIds.filter((serviceId) => market.services.includes(serviceId));
}
