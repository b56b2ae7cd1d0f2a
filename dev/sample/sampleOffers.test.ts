import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { sampleAvailabilityCsv } from './sampleOffers';
import { SAMPLE_MARKETS, SAMPLE_ORIGINALS } from './sampleTables';

const csv = sampleAvailabilityCsv(new Date(2026, 0, 1));
const offers = Papa.parse<Record<string, string>>(csv, { header: true }).data;
const usOffers = offers.filter((offer) => offer.country === 'US');
const subscriptions = offers.filter((offer) => offer.kind === 'subscription');
const markets = new Map(SAMPLE_MARKETS.map((market) => [market.country, market]));
const homeServices = new Map(SAMPLE_ORIGINALS.map((row) => [row.imdbId, row.serviceId]));

const inUs = (imdbId: string) =>
  usOffers
    .filter((offer) => offer.imdbId === imdbId)
    .map((offer) => `${offer.serviceId} ${offer.kind}`);

describe('sample offers', () => {
  it('change only their dates from one day to another', () => {
    const later = sampleAvailabilityCsv(new Date(2031, 6, 19));
    const undated = (text: string) => text.replaceAll(/\d{4}-\d\d-\d\d/g, 'date');
    expect(later).not.toBe(csv);
    expect(undated(later)).toBe(undated(csv));
  });

  it('come in every kind in every market', () => {
    for (const country of markets.keys()) {
      const kinds = offers.filter((offer) => offer.country === country).map((offer) => offer.kind);
      expect(new Set(kinds), country).toEqual(new Set(['subscription', 'free', 'rent', 'buy']));
    }
  });

  it('never repeat', () => {
    const keys = offers.map(({ imdbId, serviceId, country, kind }) =>
      [imdbId, serviceId, country, kind].join(),
    );
    expect(new Set(keys).size).toBe(keys.length);
  });

  it('use a service only where it operates', () => {
    expect(
      offers.filter((offer) => !markets.get(offer.country)?.services.includes(offer.serviceId)),
    ).toEqual([]);
  });

  it('stream each original on its own service alone, wherever that operates, for good', () => {
    const expected = SAMPLE_ORIGINALS.flatMap(({ imdbId, serviceId }) =>
      SAMPLE_MARKETS.filter((market) => market.services.includes(serviceId)).map(({ country }) =>
        [imdbId, serviceId, country, ''].join(),
      ),
    );
    const actual = subscriptions
      .filter((offer) => homeServices.has(offer.imdbId))
      .map(({ imdbId, serviceId, country, leavesOn }) =>
        [imdbId, serviceId, country, leavesOn].join(),
      );
    expect(actual.sort()).toEqual(expected.sort());
  });

  it('price renting and buying in the local currency, and nothing else', () => {
    const mispriced = offers.filter(({ kind, price, currency, country }) =>
      kind === 'rent' || kind === 'buy'
        ? !(Number(price) > 0) || currency !== markets.get(country)?.currency
        : price !== '' || currency !== '',
    );
    expect(mispriced).toEqual([]);
  });

  it('end about 6% of licences, 2 to 45 days ahead', () => {
    const licences = subscriptions.filter((offer) => !homeServices.has(offer.imdbId));
    const dates = offers
      .map((offer) => offer.leavesOn)
      .filter(Boolean)
      .sort();
    expect(dates.length / licences.length).toBeGreaterThan(0.05);
    expect(dates.length / licences.length).toBeLessThan(0.07);
    expect([dates[0], dates.at(-1)]).toEqual(['2026-01-03', '2026-02-15']);
  });

  it('keep a few titles out of the US that other markets have', () => {
    const elsewhereOnly = [...new Set(offers.map((offer) => offer.imdbId))].filter(
      (imdbId) => inUs(imdbId).length === 0,
    );
    expect(elsewhereOnly.length).toBeGreaterThan(2);
    expect(elsewhereOnly.length).toBeLessThan(20);
  });

  it('put Breaking Bad and Interstellar on Netflix, and Severance on Apple TV alone, in the US', () => {
    expect(inUs('tt0903747')).toContain('netflix subscription');
    expect(inUs('tt0816692')).toContain('netflix subscription');
    expect(inUs('tt11280740')).toEqual(['apple-tv subscription']);
  });
});
